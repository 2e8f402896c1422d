import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type DialogOverlayProps,
  ErrorNotice,
  QueryState,
  Sheet,
  SkeletonRows,
  useSnackbar,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import {
  useDeleteOverride,
  useSaveOverride,
} from '../../../hooks/useOverrides';
import { useSettings } from '../../../hooks/useSettings';
import { useSubmit } from '../../../hooks/useSubmit';
import type { Ticket } from '../../../services/api/types';
import { normalizeLine } from '../../../utils/fieldRules';
import { parseMarkup } from '../../../utils/markupRules';
import { formatPassengerName } from '../../../utils/passengerNames';
import { OverrideFields, type OverrideValues } from './OverrideFields';

interface OverrideSheetProps {
  /** Undefined offline, when the form keeps its input and the passenger's data is cleared. */
  ticket: Ticket | undefined;
  ticketNumber: string;
  onClose: () => void;
}

export function OverrideSheet({
  ticket,
  ticketNumber,
  onClose,
}: OverrideSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const settingsQuery = useSettings();
  const saveOverride = useSaveOverride();
  const deleteOverride = useDeleteOverride();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const settings = settingsQuery.data;
  const passenger = ticket?.passengers.find(
    candidate => candidate.ticket_number === ticketNumber,
  );
  const override = passenger?.override;
  const form = useForm<OverrideValues>({
    defaultValues: {
      isFareHidden: override?.hide_fare ?? false,
      fee: override?.markup_value?.replace(/\.00$/, '') ?? '',
      note: override?.note ?? '',
    },
  });
  const isReady = isOnline && passenger !== undefined && settings !== undefined;

  function finish(message: string) {
    onClose();
    showSnackbar(message);
  }

  const submit = useSubmit(form, async ({ isFareHidden, fee, note }) => {
    if (!ticket || !settings) {
      return;
    }
    await saveOverride.mutateAsync({
      ticket_id: ticket.id,
      ticket_number: ticketNumber,
      hide_fare: isFareHidden,
      markup_value: parseMarkup(fee, {
        type: settings.markup_type,
        currency: ticket.fare.currency,
      }),
      note: normalizeLine(note),
    });
    finish(t('ticketDetail.override.saved'));
  });

  function buildResetDialog(overrideId: string): DialogOverlayProps {
    return {
      destructive: true,
      icon: 'restore',
      title: t('ticketDetail.override.resetTitle'),
      message: t('ticketDetail.override.resetMessage'),
      confirmLabel: t('ticketDetail.override.resetConfirm'),
      busy: deleteOverride.isPending,
      error: deleteOverride.error,
      onConfirm: () =>
        deleteOverride.mutate(overrideId, {
          onSuccess: () => finish(t('ticketDetail.override.wasReset')),
        }),
      onCancel: () => setIsConfirmingReset(false),
    };
  }

  return (
    <Sheet
      title={t('ticketDetail.override.title')}
      subtitle={passenger && formatPassengerName(passenger.name)}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      dialog={
        override && isConfirmingReset
          ? buildResetDialog(override.id)
          : undefined
      }
      footer={
        <>
          <ErrorNotice error={saveOverride.error} />
          <Button
            label={t('common.save')}
            busy={saveOverride.isPending}
            disabled={!isReady}
            onPress={form.formState.isDirty ? submit : onClose}
          />
        </>
      }
    >
      <QueryState
        query={settingsQuery}
        skeleton={<SkeletonRows rowCount={3} />}
      >
        {loadedSettings => (
          <OverrideFields
            control={form.control}
            settings={loadedSettings}
            ticket={ticket}
            passenger={passenger}
          />
        )}
      </QueryState>
      {override && (
        <Button
          variant="text"
          icon="restore"
          label={t('ticketDetail.override.reset')}
          disabled={saveOverride.isPending}
          onPress={() => setIsConfirmingReset(true)}
        />
      )}
    </Sheet>
  );
}
