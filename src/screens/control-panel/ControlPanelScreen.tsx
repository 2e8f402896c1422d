import { useTranslation } from 'react-i18next';

import {
  PageHeading,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { useSettings } from '../../hooks/useSettings';
import { SettingsEditor } from './SettingsEditor';

export function ControlPanelScreen() {
  const { t } = useTranslation();
  const settingsQuery = useSettings();
  if (settingsQuery.data) {
    return <SettingsEditor settings={settingsQuery.data} />;
  }
  return (
    <Screen>
      <PageHeading title={t('controlPanel.title')} />
      <QueryState
        query={settingsQuery}
        errorTitle={t('controlPanel.loadFailed')}
        skeleton={<SkeletonRows rowCount={8} />}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
