import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { SendEmail } from '../../../hooks/useEmails';
import { describeError } from '../../../services/api/describeError';
import { listIssuedPassengers } from '../../../utils/passengerFlights';
import { NoticeAction } from '../NoticeAction';
import type { DocumentSourceState } from '../preview/useDocumentSource';
import { EmailFields } from './EmailFields';
import { SentConfirmation } from './SentConfirmation';
import { type EmailSelection, isUnsent, useEmailForm } from './useEmailForm';

interface EmailSheetProps {
  sourceState: DocumentSourceState;
  selection: EmailSelection;
  sendEmail: SendEmail;
  onClose: () => void;
}

export function EmailSheet({
  sourceState: { source, error: loadError, retry: retryLoad },
  selection,
  sendEmail,
  onClose,
}: EmailSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const emailForm = useEmailForm(source, selection, sendEmail);
  const { form, mode, drafts } = emailForm;
  const { isDirty } = form.formState;
  const unsentDrafts = drafts.filter(isUnsent);
  const statuses = drafts.map(draft => draft.delivery?.status);
  const isSending = statuses.includes('queued');
  const isSent =
    drafts.length > 0 && statuses.every(status => status === 'sent');
  const problem =
    mode === 'together' ? drafts[0]?.delivery?.problem : undefined;
  const canSend = isOnline && source !== undefined && unsentDrafts.length > 0;
  const attachments = t('email.attachments', {
    format: t(`documents.formats.${selection.format}`),
    count:
      selection.format === 'separate'
        ? drafts.flatMap(draft => draft.ticketNumbers).length
        : drafts.length,
  });

  function getSendLabel(): string {
    if (isSending) {
      return t('email.statuses.queued');
    }
    return problem
      ? t('common.retry')
      : t('email.send', { count: Math.max(unsentDrafts.length, 1) });
  }

  const sendActions = (
    <>
      {drafts.length === 0 && (
        <Notice tone="error" message={t('errors.ticket_not_issued')} />
      )}
      {loadError && (
        <Notice tone="error" message={describeError(loadError)}>
          <NoticeAction label={t('email.reload')} onPress={retryLoad} />
        </Notice>
      )}
      {problem && <Notice {...problem} />}
      <Button
        icon={problem ? 'refresh' : 'send-outline'}
        label={getSendLabel()}
        busy={isSending}
        disabled={!canSend && !isSending}
        onPress={() => emailForm.send(unsentDrafts)}
      />
    </>
  );

  return (
    <Sheet
      title={t('email.title')}
      subtitle={drafts.length > 0 ? attachments : undefined}
      hasUnsavedChanges={isDirty && unsentDrafts.length > 0}
      onClose={onClose}
      footer={
        isSent ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          sendActions
        )
      }
    >
      {isSent ? (
        <SentConfirmation
          recipients={drafts.map(draft =>
            form.getValues(draft.fieldName).trim(),
          )}
        />
      ) : (
        <EmailFields
          emailForm={emailForm}
          passengers={source ? listIssuedPassengers(source.ticket) : []}
          canSend={canSend}
        />
      )}
    </Sheet>
  );
}
