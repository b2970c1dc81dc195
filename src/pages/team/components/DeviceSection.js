import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { signOutDevice } from '../../../services/team/devices';
import { sizes } from '../../../styles/tokens';
import { getErrorMessage } from '../../../utils/errorMessage';
import { useOverlay } from '../hooks/useOverlay';
import { useTeamMutation } from '../hooks/useTeamMutation';

/** @param {{ query: import('@tanstack/react-query').UseQueryResult }} props From `useDevicesQuery`. */
export function DeviceSection({ query }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('team.devices.title')} helpTopic="team.devices" />
      {query.isPending && <LoadingState rowCount={2} />}
      {query.isError && (
        <Notice
          tone="neutral"
          message={getErrorMessage(query.error, t)}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      )}
      {query.isSuccess && <DeviceList devices={query.data} />}
    </>
  );
}

function DeviceList({ devices }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const client = useWorkspaceClient();
  const { item: selectedDevice, openOverlay, getOverlayProps } = useOverlay();
  const dialogProps = getOverlayProps('signOut');
  const getDeviceName = (device) => device.deviceName ?? t('team.devices.unknown');

  const signOutMutation = useTeamMutation({
    sendRequest: (device) => signOutDevice(client, device.id),
    getSuccessMessage: (device) => t('team.devices.signedOut', { name: getDeviceName(device) }),
    onSettled: dialogProps.onDismiss,
  });

  return (
    <>
      <Card dividerInset={sizes.rowDividerInset}>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            leading={
              <IconCircle icon="cellphone" tone={device.isCurrent ? 'primary' : 'neutral'} />
            }
            title={getDeviceName(device)}
            subtitle={
              device.isCurrent
                ? t('team.devices.since', { date: formatInstant(device.createdAt, 'medium') })
                : t('team.lastUsed', { time: formatInstant(device.lastUsedAt) })
            }
            numberOfLines={2}
            trailing={device.isCurrent && <Tag tone="primary" label={t('team.devices.current')} />}
            chevron={!device.isCurrent}
            onPress={device.isCurrent ? undefined : () => openOverlay('signOut', device)}
          />
        ))}
      </Card>
      {selectedDevice && (
        <ConfirmDialog
          {...dialogProps}
          destructive
          icon="cellphone-off"
          title={t('team.devices.signOutTitle', { name: getDeviceName(selectedDevice) })}
          message={t('team.devices.signOutMessage')}
          confirmLabel={t('team.devices.signOut')}
          loading={signOutMutation.isPending}
          onConfirm={() => signOutMutation.mutate(selectedDevice)}
        />
      )}
    </>
  );
}
