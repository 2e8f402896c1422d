import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Read aloud, and shown as the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

export function SearchField({ label, error, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      disabled={props.disabled}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <View style={styles.field}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        invalid={Boolean(error)}
        leading={<Icon name="magnify" size={22} />}
        trailing={clearButton}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
