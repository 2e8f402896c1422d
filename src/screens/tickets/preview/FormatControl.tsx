import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components';
import { DOCUMENT_FORMATS } from '../../../documents';
import type { DocumentFormat } from '../../../services/api/types';

interface FormatControlProps {
  value: DocumentFormat;
  onChange: (format: DocumentFormat) => void;
  disabled?: boolean;
}

export function FormatControl(props: FormatControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('preview.format')}
      options={DOCUMENT_FORMATS.map(value => ({
        value,
        label: t(`documents.formats.${value}`),
      }))}
    />
  );
}
