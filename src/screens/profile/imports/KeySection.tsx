import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ConfirmDialog,
  IconButton,
  Row,
  RowGroup,
  Section,
  SheetPresence,
  useSnackbar,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useRevokeImportKey } from '../../../hooks/useImports';
import { useMe } from '../../../hooks/useMe';
import type { ImportKey } from '../../../services/api/types';
import { CreateKeySheet } from './CreateKeySheet';
import { describeKey } from './importLabels';

interface RevokeDialogProps {
  importKey: ImportKey;
  onClose: () => void;
}

function RevokeDialog({
  importKey: { id, label },
  onClose,
}: RevokeDialogProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const revokeKey = useRevokeImportKey();

  function revoke() {
    revokeKey.mutate(id, {
      onSuccess: () => {
        onClose();
        showSnackbar(t('imports.keys.revoked'));
      },
    });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      icon="key-remove"
      title={t('imports.keys.revokeTitle', { label })}
      message={t('imports.keys.revokeMessage')}
      confirmLabel={t('imports.keys.revoke')}
      busy={revokeKey.isPending}
      error={revokeKey.error}
      onConfirm={revoke}
      onCancel={onClose}
    />
  );
}

export function KeySection({ keys }: { keys: ImportKey[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { today } = useMe();
  const [isCreating, setIsCreating] = useState(false);
  const [keyToRevoke, setKeyToRevoke] = useState<ImportKey>();

  return (
    <Section
      title={t('imports.keys.title')}
      subtitle={t('imports.keys.subtitle')}
      action={
        <Chip
          icon="plus"
          label={t('imports.keys.createShort')}
          accessibilityLabel={t('imports.keys.createTitle')}
          disabled={!isOnline}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <RowGroup>
        {keys.length === 0 && (
          <Row
            icon="key-outline"
            tone="neutral"
            title={t('imports.keys.emptyTitle')}
            subtitle={t('imports.keys.emptySubtitle')}
          />
        )}
        {keys.map(key => (
          <Row
            key={key.id}
            icon="key-outline"
            title={key.label}
            subtitle={describeKey(key, today)}
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={t('imports.keys.revokeLabel', { label: key.label })}
                disabled={!isOnline}
                onPress={() => setKeyToRevoke(key)}
              />
            }
          />
        ))}
      </RowGroup>
      <SheetPresence>
        {isCreating && <CreateKeySheet onClose={() => setIsCreating(false)} />}
      </SheetPresence>
      {keyToRevoke && (
        <RevokeDialog
          importKey={keyToRevoke}
          onClose={() => setKeyToRevoke(undefined)}
        />
      )}
    </Section>
  );
}
