import { useTranslation } from 'react-i18next';

import { SegmentedControl, TextField } from '../../../components';
import type { Passenger } from '../../../services/api/types';
import { formatDistinctName } from '../distinctNames';
import { PassengerRecipient } from './PassengerRecipient';
import { RecipientField } from './RecipientField';
import {
  type Draft,
  type EmailForm,
  type EmailMode,
  isUnsent,
} from './useEmailForm';

const MAX_MESSAGE_LENGTH = 2000;
const EMAIL_MODES: EmailMode[] = ['together', 'individually'];

interface EmailFieldsProps {
  emailForm: EmailForm;
  /** Empty while the booking is not loaded. */
  passengers: Passenger[];
  canSend: boolean;
}

export function EmailFields({
  emailForm,
  passengers,
  canSend,
}: EmailFieldsProps) {
  const { t } = useTranslation();
  const { form, mode, drafts } = emailForm;

  function getPassengerName({ ticketNumbers }: Draft, index: number): string {
    const passenger = passengers.find(candidate =>
      ticketNumbers.includes(candidate.ticket_number),
    );
    return passenger
      ? formatDistinctName(passenger, passengers)
      : t('email.passenger', { position: index + 1 });
  }

  return (
    <>
      {emailForm.canSendIndividually && (
        <SegmentedControl
          label={t('email.modeLabel')}
          options={EMAIL_MODES.map(value => ({
            value,
            label: t(`email.modes.${value}`),
          }))}
          value={mode}
          disabled={!drafts.every(isUnsent)}
          onChange={emailForm.setMode}
        />
      )}
      {drafts.map((draft, index) =>
        mode === 'together' ? (
          <RecipientField
            key={draft.fieldName}
            form={form}
            draft={draft}
            label={t('email.recipient')}
          />
        ) : (
          <PassengerRecipient
            key={draft.fieldName}
            form={form}
            draft={draft}
            name={getPassengerName(draft, index)}
            canRetry={canSend}
            onRetry={() => emailForm.send([draft])}
          />
        ),
      )}
      <TextField
        multiline
        control={form.control}
        name="message"
        label={t('email.message')}
        placeholder={t('email.messagePlaceholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        disabled={!drafts.some(isUnsent)}
        rules={{ onChange: () => form.clearErrors('message') }}
      />
    </>
  );
}
