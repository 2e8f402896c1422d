import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, SelectField, Text } from '../../../components';
import type { Role, SubAgency } from '../../../services/api/types';
import type { MemberFormValues } from './memberForm';

const ROLES: Role[] = ['agent', 'admin'];

interface RoleFieldsProps {
  control: Control<MemberFormValues>;
  subAgencies: SubAgency[];
}

export function RoleFields({ control, subAgencies }: RoleFieldsProps) {
  const { t } = useTranslation();
  const { field: role } = useController({ control, name: 'role' });
  const { field: subAgencyId } = useController({
    control,
    name: 'subAgencyId',
  });
  return (
    <>
      <View style={styles.field}>
        <Text aria-hidden variant="label">
          {t('team.fields.role')}
        </Text>
        <SegmentedControl
          label={t('team.fields.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`profile.roles.${value}`),
          }))}
          value={role.value}
          onChange={role.onChange}
        />
        <Text variant="caption" color="secondaryText">
          {t(`team.fields.roleHints.${role.value}`)}
        </Text>
      </View>
      <SelectField
        label={t('profile.subAgency')}
        hint={t(
          `team.fields.${subAgencies.length > 0 ? 'subAgencyHint' : 'noSubAgenciesHint'}`,
        )}
        options={[
          { value: null, label: t('team.fields.noSubAgency') },
          ...subAgencies.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={subAgencyId.value}
        onChange={subAgencyId.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
