import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton, useSnackbar } from '../../../components';
import { buildTripSummary } from '../../../documents';
import { useMe } from '../../../hooks/useMe';
import { useSettings } from '../../../hooks/useSettings';
import { useSourceCheck } from '../../../hooks/useSourceCheck';
import type { SettingsValues, Ticket } from '../../../services/api/types';
import { useDeviceServices } from '../../../services/device';
import { listIssuedPassengers } from '../../../utils/passengerFlights';
import { describeSharingError } from '../preview/usePdfSharing';

export function ShareTextButton({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { sub_agency: subAgency } = useMe();
  const loadedSettings = useSettings().data;
  const checkSource = useSourceCheck();
  const showSnackbar = useSnackbar();
  const textSharing = useMutation({
    async mutationFn(settings: SettingsValues) {
      await checkSource({ ticket, settings });
      const senderName = subAgency?.name ?? settings.texts.agency_name;
      await sharing.shareText(buildTripSummary(ticket, senderName));
    },
    onError: error => showSnackbar(describeSharingError(error)),
  });
  const hasIssuedTicket = listIssuedPassengers(ticket).length > 0;

  return (
    <IconButton
      filled
      icon="share-variant-outline"
      label={t('ticketDetail.shareText')}
      disabled={!hasIssuedTicket || !loadedSettings || textSharing.isPending}
      onPress={() => loadedSettings && textSharing.mutate(loadedSettings)}
    />
  );
}
