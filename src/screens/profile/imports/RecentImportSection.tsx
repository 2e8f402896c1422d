import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type IconName,
  Row,
  RowGroup,
  Section,
  ShareButton,
  Sheet,
  SheetPresence,
  Text,
} from '../../../components';
import { useMe } from '../../../hooks/useMe';
import type { ImportLog } from '../../../services/api/types';
import type { Tone } from '../../../theme';
import { ShortenedRowGroup } from '../ShortenedRowGroup';
import { CodeBlock } from './CodeBlock';
import { describeOrigin, describeOutcome } from './importLabels';

const OUTCOME_STYLES: Record<
  ImportLog['outcome'],
  { icon: IconName; tone: Tone }
> = {
  imported: { icon: 'check', tone: 'success' },
  duplicate: { icon: 'content-duplicate', tone: 'neutral' },
  skipped: { icon: 'minus', tone: 'neutral' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
};

interface RefusalSheetProps {
  log: ImportLog;
  onClose: () => void;
}

function RefusalSheet({ log, onClose }: RefusalSheetProps) {
  const { t } = useTranslation();
  const { today } = useMe();
  const origin = describeOrigin(log, today);
  const reason = log.detail ?? '';
  return (
    <Sheet title={describeOutcome(log)} subtitle={origin} onClose={onClose}>
      <Text>{t('imports.recent.refusalMessage')}</Text>
      <CodeBlock text={reason} />
      <ShareButton
        variant="tonal"
        label={t('imports.recent.shareReason')}
        text={`${origin}\n${reason}`}
      />
    </Sheet>
  );
}

export function RecentImportSection({ logs }: { logs: ImportLog[] }) {
  const { t } = useTranslation();
  const { today } = useMe();
  const [refusedLog, setRefusedLog] = useState<ImportLog>();
  return (
    <Section title={t('imports.recent.title')}>
      {logs.length > 0 ? (
        <ShortenedRowGroup>
          {logs.map(log => (
            <Row
              key={log.id}
              {...OUTCOME_STYLES[log.outcome]}
              title={describeOutcome(log)}
              subtitle={describeOrigin(log, today)}
              onPress={
                log.outcome === 'refused' ? () => setRefusedLog(log) : undefined
              }
            />
          ))}
        </ShortenedRowGroup>
      ) : (
        <RowGroup>
          <Row
            icon="tray-arrow-down"
            tone="neutral"
            title={t('imports.recent.emptyTitle')}
            subtitle={t('imports.recent.emptySubtitle')}
          />
        </RowGroup>
      )}
      <SheetPresence>
        {refusedLog && (
          <RefusalSheet
            log={refusedLog}
            onClose={() => setRefusedLog(undefined)}
          />
        )}
      </SheetPresence>
    </Section>
  );
}
