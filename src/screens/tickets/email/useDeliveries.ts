import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components';
import { useEmailOutcomes } from '../../../hooks/useEmails';
import type { EmailLog } from '../../../services/api/types';
import {
  type DeliveryProblem,
  describeMailFailure,
  describeSubmissionError,
} from './deliveryProblems';

/** The latest attempt to send one email. `queued` includes printing and uploading its PDFs. */
export interface Delivery {
  status: EmailLog['status'];
  problem?: DeliveryProblem;
}

export interface Submission {
  /** Identifies the email among those of the sheet. */
  key: string;
  submit: () => Promise<EmailLog>;
}

type Attempt =
  | { phase: 'submitting' }
  | { phase: 'rejected'; problem: DeliveryProblem }
  | { phase: 'accepted'; emailId: string };

interface Deliveries {
  getDelivery: (key: string) => Delivery | undefined;
  /** Submits one after another, and never rejects. */
  deliver: (submissions: Submission[]) => Promise<void>;
}

export function useDeliveries(): Deliveries {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [attempts, setAttempts] = useState<Record<string, Attempt>>({});
  const outcomes = useEmailOutcomes(
    Object.values(attempts).flatMap(attempt =>
      attempt.phase === 'accepted' ? attempt.emailId : [],
    ),
  );
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function setAttempt(key: string, attempt: Attempt) {
    setAttempts(previous => ({ ...previous, [key]: attempt }));
  }

  async function deliver(submissions: Submission[]) {
    submissions.forEach(({ key }) => setAttempt(key, { phase: 'submitting' }));
    for (const { key, submit } of submissions) {
      try {
        setAttempt(key, { phase: 'accepted', emailId: (await submit()).id });
      } catch (error) {
        const problem = describeSubmissionError(error);
        setAttempt(key, { phase: 'rejected', problem });
        if (!isMounted.current) {
          showSnackbar(t('email.failedAfterClosing'));
        }
      }
    }
  }

  function getDelivery(key: string): Delivery | undefined {
    const attempt = attempts[key];
    switch (attempt?.phase) {
      case undefined:
        return undefined;
      case 'submitting':
        return { status: 'queued' };
      case 'rejected':
        return { status: 'failed', problem: attempt.problem };
      case 'accepted': {
        const outcome = outcomes.find(({ id }) => id === attempt.emailId);
        return outcome?.status === 'failed'
          ? { status: 'failed', problem: describeMailFailure(outcome.error) }
          : { status: outcome?.status ?? 'queued' };
      }
    }
  }

  return { getDelivery, deliver };
}
