import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import {
  Button,
  SearchField,
  SegmentedControl,
  Text,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { SearchMode } from '../../../services/api/tickets';
import type { Search } from './useSearch';

const SEARCH_MODES: SearchMode[] = ['pnr', 'ticket', 'name'];

const KEYBOARD_PROPS: Record<SearchMode, TextInputProps> = {
  pnr: { inputMode: 'text', autoCapitalize: 'characters' },
  ticket: { inputMode: 'numeric' },
  name: { inputMode: 'text', autoCapitalize: 'words' },
};

export function SearchControls({ search }: { search: Search }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isActive, isErrorVisible, mode } = search;
  return (
    <View style={styles.controls}>
      <SearchField
        {...KEYBOARD_PROPS[mode]}
        label={t('tickets.search.label')}
        placeholder={t(
          isActive
            ? `tickets.search.placeholders.${mode}`
            : 'tickets.search.placeholder',
        )}
        value={search.text}
        error={isErrorVisible ? t(`tickets.search.errors.${mode}`) : undefined}
        disabled={!isOnline}
        submitBehavior="submit"
        onFocus={search.activate}
        onChangeText={search.changeText}
        onSubmitEditing={() => search.submit()}
      />
      {isActive && !isErrorVisible && (
        <Text variant="caption" color="secondaryText">
          {t(`tickets.search.hints.${mode}`)}
        </Text>
      )}
      {isActive && (
        <View style={styles.actions}>
          <View style={styles.modes}>
            <SegmentedControl
              label={t('tickets.search.modeLabel')}
              options={SEARCH_MODES.map(value => ({
                value,
                label: t(`tickets.search.modes.${value}`),
              }))}
              value={mode}
              disabled={!isOnline}
              onChange={search.changeMode}
            />
          </View>
          <Button
            compact
            variant="tonal"
            label={t('tickets.search.submit')}
            disabled={!search.isValid || !isOnline}
            onPress={() => search.submit()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6 },
  actions: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    marginTop: 4,
  },
  modes: { flex: 1 },
});
