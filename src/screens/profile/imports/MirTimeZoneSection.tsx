import { useTranslation } from 'react-i18next';

import {
  ErrorNotice,
  FieldCard,
  Section,
  SegmentedControl,
  Text,
  useSnackbar,
} from '../../../components';
import { useUpdateAgency } from '../../../hooks/useAgency';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useMe } from '../../../hooks/useMe';
import type { Agency } from '../../../services/api/types';

type MirTimeZone = Agency['mir_time_zone'];

const MIR_TIME_ZONES: MirTimeZone[] = ['utc', 'local'];

export function MirTimeZoneSection() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { agency } = useMe();
  const showSnackbar = useSnackbar();
  const updateAgency = useUpdateAgency();

  function saveTimeZone(mirTimeZone: MirTimeZone) {
    updateAgency.mutate(
      { mir_time_zone: mirTimeZone },
      { onSuccess: () => showSnackbar(t('imports.mirTimeZone.saved')) },
    );
  }

  return (
    <Section title={t('imports.mirTimeZone.title')}>
      <FieldCard>
        <SegmentedControl
          label={t('imports.mirTimeZone.label')}
          options={MIR_TIME_ZONES.map(value => ({
            value,
            label: t(`imports.mirTimeZone.${value}`),
          }))}
          value={agency.mir_time_zone}
          disabled={!isOnline || updateAgency.isPending}
          onChange={saveTimeZone}
        />
        <ErrorNotice error={updateAgency.error} />
        <Text color="secondaryText">{t('imports.mirTimeZone.hint')}</Text>
      </FieldCard>
    </Section>
  );
}
