import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildPreviewHtml,
  type DocumentSelection,
  type DocumentSource,
} from '../../../documents';
import { useDeviceServices } from '../../../services/device';
import { useAppTheme } from '../../../theme';

interface DocumentViewProps {
  source: DocumentSource;
  selection: DocumentSelection;
}

export function DocumentView({ source, selection }: DocumentViewProps) {
  const { t } = useTranslation();
  const { HtmlView } = useDeviceServices();
  const { isDark } = useAppTheme();
  const html = useMemo(
    () => buildPreviewHtml(source, selection, isDark ? 'dark' : 'light'),
    [source, selection, isDark],
  );
  return <HtmlView html={html} accessibilityLabel={t('preview.document')} />;
}
