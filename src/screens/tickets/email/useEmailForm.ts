import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { buildDocuments, type DocumentSource } from '../../../documents';
import type { SendEmail } from '../../../hooks/useEmails';
import { useSourceCheck } from '../../../hooks/useSourceCheck';
import type { DocumentFormat, Passenger } from '../../../services/api/types';
import { normalizeParagraph } from '../../../utils/fieldRules';
import { type Delivery, useDeliveries } from './useDeliveries';

export type EmailMode = 'together' | 'individually';

export interface EmailValues {
  recipient: string;
  /** In the order of the ticket numbers that were selected when the sheet opened. */
  passengers: { recipient: string }[];
  message: string;
}

export interface EmailSelection {
  format: DocumentFormat;
  /** The selected tickets that are issued; empty while there is no source. */
  ticketNumbers: string[];
}

/** One email of the sheet. */
export interface Draft {
  fieldName: 'recipient' | `passengers.${number}.recipient`;
  ticketNumbers: string[];
  delivery: Delivery | undefined;
}

export interface EmailForm {
  form: UseFormReturn<EmailValues>;
  mode: EmailMode;
  setMode: (mode: EmailMode) => void;
  canSendIndividually: boolean;
  drafts: Draft[];
  /** Validates the fields of `drafts`, then sends them. */
  send: (drafts: Draft[]) => Promise<void>;
}

export function isUnsent({ delivery }: Draft): boolean {
  return delivery === undefined || delivery.status === 'failed';
}

function buildDefaultValues(passengers: Passenger[]): EmailValues {
  return {
    recipient: passengers.find(passenger => passenger.email)?.email ?? '',
    passengers: passengers.map(({ email }) => ({ recipient: email ?? '' })),
    message: '',
  };
}

export function useEmailForm(
  source: DocumentSource | undefined,
  selection: EmailSelection,
  sendEmail: SendEmail,
): EmailForm {
  const { format } = selection;
  const [initialNumbers] = useState(selection.ticketNumbers);
  const [mode, setMode] = useState<EmailMode>('together');
  const { getDelivery, deliver } = useDeliveries();
  const checkSource = useSourceCheck();
  const isValidating = useRef(false);
  const form = useForm<EmailValues>({
    defaultValues: buildDefaultValues(
      source?.ticket.passengers.filter(passenger =>
        initialNumbers.includes(passenger.ticket_number),
      ) ?? [],
    ),
  });

  const candidates: Omit<Draft, 'delivery'>[] =
    mode === 'together'
      ? [{ fieldName: 'recipient', ticketNumbers: initialNumbers }]
      : initialNumbers.map((ticketNumber, index) => ({
          fieldName: `passengers.${index}.recipient`,
          ticketNumbers: [ticketNumber],
        }));
  // A ticket that is voided while the sheet is open leaves its email. Offline, the fields stay.
  const drafts = candidates
    .map(({ fieldName, ticketNumbers }) => ({
      fieldName,
      ticketNumbers: ticketNumbers.filter(
        number => !source || selection.ticketNumbers.includes(number),
      ),
      delivery: getDelivery(fieldName),
    }))
    .filter(draft => draft.ticketNumbers.length > 0);

  async function send(sentDrafts: Draft[]) {
    if (!source || isValidating.current) {
      return;
    }
    isValidating.current = true;
    const isValid = await form.trigger(
      [...sentDrafts.map(draft => draft.fieldName), 'message'],
      { shouldFocus: true },
    );
    isValidating.current = false;
    if (!isValid) {
      return;
    }
    Keyboard.dismiss();
    const submissions = sentDrafts.map(({ fieldName, ticketNumbers }) => {
      const fields = {
        ticket_id: source.ticket.id,
        pnr: source.ticket.pnr,
        ticket_numbers: ticketNumbers,
        recipient: form.getValues(fieldName).trim(),
        format,
        message: normalizeParagraph(form.getValues('message')),
      };
      return {
        key: fieldName,
        async submit() {
          await checkSource(source);
          const documents = buildDocuments(source, { format, ticketNumbers });
          return sendEmail(fields, documents);
        },
      };
    });
    await deliver(submissions);
  }

  return {
    form,
    mode,
    setMode,
    canSendIndividually: format === 'separate' && initialNumbers.length > 1,
    drafts,
    send,
  };
}
