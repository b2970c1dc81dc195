import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { SettingRow } from '../../../components/SettingRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../styles/tokens';

/**
 * Shows what a connected app may do. Other props go to `BottomSheet`.
 * @param {object} props
 * @param {import('../../../api/generated/types').components['schemas']['AppToken']} props.appToken
 * @param {() => void} props.onRevoke
 */
export function AppTokenSheet({ appToken, onRevoke, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();

  return (
    <BottomSheet
      leading={<IconCircle icon="connection" size={48} />}
      title={appToken.name}
      footer={
        <Button
          variant="dangerTonal"
          icon="key-remove"
          label={t('team.apps.revoke')}
          onPress={onRevoke}
        />
      }
      {...sheetProps}
    >
      <Card outlined dividerInset={spacing.lg}>
        <SettingRow
          locked
          label={t('team.apps.access')}
          value={t(`team.apps.accessLevels.${appToken.access}.name`)}
          helpTopic="team.appAccess"
        />
        <SettingRow
          locked
          label={t('team.apps.canWriteRelated')}
          value={t(appToken.canWriteRelated ? 'common.yes' : 'common.no')}
          helpTopic="team.appRelated"
        />
        <SettingRow
          label={t('team.apps.createdAt')}
          value={formatInstant(appToken.createdAt, 'medium')}
          helpTopic="team.appToken"
        />
      </Card>
    </BottomSheet>
  );
}
