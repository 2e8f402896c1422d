import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Section, Text, Touchable } from '../../../components';
import { BRAND_COLOR_NAMES, BRAND_COLORS } from '../../../documents';
import type { BrandColor } from '../../../services/api/types';
import { LIMITED_FONT_SCALE, radius, useAppTheme } from '../../../theme';
import type { FormProps } from './fields';

const SWATCH_SIZE = 36;

interface SwatchProps {
  color: BrandColor;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ color, isSelected, onPress }: SwatchProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const name = t(`documents.brandColors.${BRAND_COLOR_NAMES[color]}`);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
      contentStyle={styles.optionContent}
    >
      <View
        style={[
          styles.swatch,
          { backgroundColor: color, borderColor: colors.inputBorder },
        ]}
      >
        {isSelected && <Icon name="check" color="paper" />}
      </View>
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        variant="caption"
        color={isSelected ? 'primary' : 'secondaryText'}
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function BrandColorField({ form: { control } }: FormProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'brand_color' });
  const title = t('controlPanel.brandColor.title');
  return (
    <Section title={title} subtitle={t('controlPanel.brandColor.subtitle')}>
      <Card contentStyle={styles.card}>
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {BRAND_COLORS.map(color => (
            <Swatch
              key={color}
              color={color}
              isSelected={color === field.value}
              onPress={() => field.onChange(color)}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { minWidth: '25%', borderRadius: radius.control },
  optionContent: { alignItems: 'center', gap: 4, paddingVertical: 10 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
