import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { revokeAppToken } from '../../../services/team/appTokens';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes } from '../../../styles/tokens';
import { useOverlay } from '../hooks/useOverlay';
import { useTeamMutation } from '../hooks/useTeamMutation';
import { AppTokenSheet } from './AppTokenSheet';

/** @param {{ appTokens: import('../../../api/generated/types').components['schemas']['AppToken'][] }} props */
export function AppTokenSection({ appTokens }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const client = useWorkspaceClient();
  const { item: selectedToken, openOverlay, getOverlayProps } = useOverlay();
  const revokeDialogProps = getOverlayProps('revoke');

  const revokeMutation = useTeamMutation({
    sendRequest: ({ id }) => revokeAppToken(client, id),
    getSuccessMessage: ({ name }) => t('team.apps.revoked', { name }),
    onSettled: revokeDialogProps.onDismiss,
  });
  const describeLastUse = ({ lastUsedAt }) =>
    lastUsedAt ? t('team.lastUsed', { time: formatInstant(lastUsedAt) }) : t('team.apps.neverUsed');

  if (appTokens.length === 0) {
    return (
      <EmptyState
        icon="connection"
        title={t('team.apps.emptyTitle')}
        message={t('team.apps.emptyMessage')}
        help={{ label: t('team.apps.howItWorks'), topic: 'team.connectedApps' }}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('team.apps.count', { count: appTokens.length })}
        helpTopic="team.appToken"
      />
      <Card dividerInset={sizes.rowDividerInset}>
        {appTokens.map((appToken) => (
          <ListRow
            key={appToken.id}
            leading={<IconCircle icon="connection" />}
            title={appToken.name}
            subtitle={describeLastUse(appToken)}
            numberOfLines={2}
            chevron
            onPress={() => openOverlay('details', appToken)}
          >
            <PermissionTags appToken={appToken} />
          </ListRow>
        ))}
      </Card>
      {selectedToken && (
        <>
          <AppTokenSheet
            {...getOverlayProps('details')}
            appToken={selectedToken}
            subtitle={describeLastUse(selectedToken)}
            onRevoke={() => openOverlay('revoke')}
          />
          <ConfirmDialog
            {...revokeDialogProps}
            destructive
            icon="key-remove"
            title={t('team.apps.revokeTitle', { name: selectedToken.name })}
            message={t('team.apps.revokeMessage')}
            confirmLabel={t('team.apps.revokeConfirm')}
            loading={revokeMutation.isPending}
            onConfirm={() => revokeMutation.mutate(selectedToken)}
          />
        </>
      )}
    </>
  );
}

function PermissionTags({ appToken: { access, canWriteRelated } }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.tags}>
      <Tag
        tone={access === 'readWrite' ? 'primary' : 'neutral'}
        label={t(`team.apps.accessLevels.${access}.name`)}
      />
      {canWriteRelated && <Tag tone="success" label={t('team.apps.relatedTag')} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs, marginBottom: 2 },
}));
