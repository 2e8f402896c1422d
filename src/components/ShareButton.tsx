import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../services/device';
import { Button } from './Button';
import { Notice } from './Notice';

interface ShareButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant'
> {
  text: string;
}

/** Opens the share sheet with `text`. A failure shows inline, because a sheet covers snackbars. */
export function ShareButton({ text, ...buttonProps }: ShareButtonProps) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const textSharing = useMutation({
    mutationFn: () => sharing.shareText(text),
  });
  return (
    <>
      {textSharing.isError && (
        <Notice tone="error" message={t('common.shareFailed')} />
      )}
      <Button
        {...buttonProps}
        icon="share-variant-outline"
        onPress={() => textSharing.mutate()}
      />
    </>
  );
}
