import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { useSessionState } from '../../../hooks/useSession';
import { useMembership } from '../../../hooks/useSync';
import { formatServerUrl } from '../../../services/session/serverAddress';
import { spacing } from '../../../styles/tokens';
import { useOverlay } from '../hooks/useOverlay';
import { DisplayNameSheet } from './DisplayNameSheet';
import { PasswordSheet } from './PasswordSheet';

/** @param {{ isOffline: boolean }} props */
export function ProfileSection({ isOffline }) {
  const { t } = useTranslation();
  const { displayName } = useMembership();
  const serverUrl = useSessionState((state) => state.serverUrl);
  const hasPassword = useSessionState((state) => Boolean(state.user?.hasPassword));
  const { openOverlay, getOverlayProps } = useOverlay();

  return (
    <>
      <SectionHeader title={t('team.account.profile')} />
      <Card dividerInset={spacing.lg}>
        <SettingRow
          label={t('auth.displayName')}
          value={displayName}
          locked={isOffline}
          helpTopic="auth.displayName"
          onPress={() => openOverlay('displayName')}
        />
        <SettingRow
          label={t('auth.password')}
          value={t(hasPassword ? 'team.password.change' : 'common.notSet')}
          locked={isOffline}
          helpTopic="auth.newPassword"
          onPress={() => openOverlay('password')}
        />
        <SettingRow
          locked
          label={t('auth.server.title')}
          description={formatServerUrl(serverUrl)}
          helpTopic="auth.serverAddress"
        />
      </Card>
      <DisplayNameSheet {...getOverlayProps('displayName')} />
      <PasswordSheet {...getOverlayProps('password')} hasPassword={hasPassword} />
    </>
  );
}
