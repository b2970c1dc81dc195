import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HelpButton } from '../../../components/HelpButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useMembership } from '../../../hooks/useSync';
import { sizes } from '../../../styles/tokens';
import { SettingsSection } from './SettingsSection';

const LINKS = [
  { id: 'team', routeName: 'Team', icon: 'account-multiple-outline' },
  { id: 'connectedApps', routeName: 'ConnectedApps', icon: 'connection', isAdminOnly: true },
];

export function PeopleSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();

  return (
    <SettingsSection title={t('settings.sections.people')} dividerInset={sizes.rowDividerInset}>
      {LINKS.filter(({ isAdminOnly }) => isAdmin || !isAdminOnly).map(({ id, routeName, icon }) => (
        <ListRow
          key={id}
          chevron
          title={t(`settings.links.${id}.title`)}
          subtitle={t(`settings.links.${id}.subtitle`)}
          numberOfLines={2}
          leading={<IconCircle icon={icon} />}
          control={<HelpButton topic={`team.${id}`} />}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </SettingsSection>
  );
}
