import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../../components';
import { useImportStatus } from '../../../hooks/useImports';
import { ConnectionSteps } from './ConnectionSteps';
import { KeySection } from './KeySection';
import { MirTimeZoneSection } from './MirTimeZoneSection';
import { RecentImportSection } from './RecentImportSection';
import { UnlistedPccNotice } from './UnlistedPccNotice';

export function TicketImportScreen() {
  const { t } = useTranslation();
  const statusQuery = useImportStatus();
  return (
    <Screen title={t('imports.title')}>
      <QueryState query={statusQuery} errorTitle={t('imports.loadFailed')}>
        {({ keys, recent_imports: logs, unlisted_pccs: unlistedPccs }) => {
          const isConnected = keys.some(key => key.last_used_at_local !== null);
          return (
            <>
              {unlistedPccs.map(pcc => (
                <UnlistedPccNotice key={pcc.code} pcc={pcc} />
              ))}
              <KeySection keys={keys} />
              {!isConnected && <ConnectionSteps />}
              <RecentImportSection logs={logs} />
              <MirTimeZoneSection />
              {isConnected && <ConnectionSteps />}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
