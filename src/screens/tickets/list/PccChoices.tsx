import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../../components';
import { useMe } from '../../../hooks/useMe';

interface PccChoicesProps {
  selectedPcc: string | null;
  onChoose: (pcc: string) => void;
}

export function PccChoices({ selectedPcc, onChoose }: PccChoicesProps) {
  const { t } = useTranslation();
  const { pccs, user } = useMe();
  return (
    <View role="radiogroup" aria-label={t('tickets.pcc.sheetTitle')}>
      {pccs.map(({ code, label }) => (
        <ChoiceRow
          key={code}
          icon="office-building-outline"
          title={code}
          subtitle={[
            label,
            code === user.default_pcc && t('tickets.pcc.default'),
          ]
            .filter(Boolean)
            .join(' · ')}
          selected={code === selectedPcc}
          onPress={() => onChoose(code)}
        />
      ))}
    </View>
  );
}
