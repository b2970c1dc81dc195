import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioField } from '../../../components/RadioField';
import { SectionHeader } from '../../../components/SectionHeader';

const ROLES = ['user', 'admin'];

/**
 * The `role` field of an invitation or a member.
 * @param {{ control: import('react-hook-form').Control, mustStayAdmin?: boolean }} props
 */
export function RoleField({ control, mustStayAdmin }) {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`team.roles.${role}.name`),
    description: t(`team.roles.${role}.description`),
    disabled: mustStayAdmin && role !== 'admin',
  }));

  return (
    <View>
      <SectionHeader title={t('team.role')} helpTopic="team.role" />
      <RadioField outlined control={control} name="role" options={options} />
    </View>
  );
}
