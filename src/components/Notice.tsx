import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { describeError } from '../services/api/describeError';
import { radius, type Tone, tones, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text color={title ? 'text' : foreground}>{message}</Text>
        {children}
      </View>
    </View>
  );
}

/** Explains a failed request in the user's words, and renders nothing when `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  return error && <Notice tone="error" message={describeError(error)} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: 2 },
});
