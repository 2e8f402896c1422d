import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '../../components';

const INITIAL_ROW_COUNT = 5;

/** Shows the first rows until asked for all, so that a long list does not bury what follows. */
export function ShortenedRowGroup({ children }: { children: ReactElement[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button never replaces a single row.
  if (isExpanded || children.length <= INITIAL_ROW_COUNT + 1) {
    return <RowGroup>{children}</RowGroup>;
  }
  return (
    <>
      <RowGroup>{children.slice(0, INITIAL_ROW_COUNT)}</RowGroup>
      <Button
        variant="text"
        icon="chevron-down"
        label={t('profile.showAll', { count: children.length })}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
