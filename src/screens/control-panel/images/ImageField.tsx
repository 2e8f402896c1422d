import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import {
  Icon,
  IconButton,
  Notice,
  Text,
  Touchable,
  useSnackbar,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import {
  type ImageUploadResult,
  useImageUpload,
  useIsUploading,
} from '../../../hooks/useUploads';
import { describeError } from '../../../services/api/describeError';
import { radius, useAppTheme } from '../../../theme';
import { NoticeAction } from '../../tickets/NoticeAction';
import { ImageTile, TILE_HEIGHT } from './ImageTile';

function PickFailureNotice({ status }: ImageUploadResult) {
  const { t } = useTranslation();
  if (status === 'uploaded' || status === 'cancelled') {
    return null;
  }
  const isDenied = status === 'permissionDenied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'error'}
      {...t(`controlPanel.images.failures.${status}`, { returnObjects: true })}
    >
      {isDenied && (
        <NoticeAction
          label={t('controlPanel.images.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}

function UploadProgress() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t('controlPanel.images.uploading');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.placeholder, styles.line, { borderColor: colors.outline }]}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

interface ImageFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A field that holds the URL of an upload, or null. */
  name: FieldPathByValue<Values, string | null>;
  kind: 'logo' | 'headerBanner' | 'footerBanner';
}

export function ImageField<Values extends FieldValues>({
  control,
  name,
  kind,
}: ImageFieldProps<Values>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { field } = useController({ control, name });
  const showSnackbar = useSnackbar();
  // A snackbar, because the user may be in another section when the request fails.
  const upload = useImageUpload(field.onChange, error =>
    showSnackbar(
      t('controlPanel.images.uploadFailed', { reason: describeError(error) }),
    ),
  );
  const isUploading = useIsUploading();
  const canPick = useIsOnline() && !isUploading;
  const url: string | null = field.value;
  const labels = t(`controlPanel.images.${kind}`, { returnObjects: true });
  const hint = t(
    `controlPanel.images.${kind === 'logo' ? 'logo' : 'banner'}Hint`,
  );

  if (upload.isPending) {
    return <UploadProgress />;
  }
  return (
    <>
      {url ? (
        <View style={styles.picked}>
          <View style={styles.tile}>
            <ImageTile url={url} label={labels.name} />
          </View>
          <IconButton
            filled
            icon="image-edit-outline"
            color="primary"
            label={labels.replace}
            disabled={!canPick}
            onPress={upload.mutate}
          />
          <IconButton
            filled
            icon="trash-can-outline"
            color="error"
            label={labels.remove}
            onPress={() => {
              upload.reset();
              field.onChange(null);
            }}
          />
        </View>
      ) : (
        <Touchable
          aria-label={labels.add}
          accessibilityHint={hint}
          disabled={!canPick}
          onPress={upload.mutate}
          style={[styles.placeholder, { borderColor: colors.outline }]}
          contentStyle={styles.prompt}
        >
          <View style={styles.line}>
            <Icon name="image-plus-outline" color="primary" />
            <Text variant="label" color="primary">
              {labels.add}
            </Text>
          </View>
          <Text centered variant="caption" color="secondaryText">
            {hint}
          </Text>
        </Touchable>
      )}
      {upload.data && <PickFailureNotice {...upload.data} />}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: TILE_HEIGHT,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  prompt: { gap: 2, padding: 8 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  picked: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tile: { flex: 1 },
});
