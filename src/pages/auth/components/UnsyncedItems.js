import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { getRecordLabel } from '../../../entities';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMembership, useOutbox } from '../../../hooks/useSync';
import { useToast } from '../../../hooks/useToast';
import { useUnfinishedUploads } from '../../../hooks/useUploads';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { getRecord } from '../../../services/queryRecords';
import { shareUnsyncedChanges, shareUnsyncedFile } from '../../../services/team/unsyncedItems';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes } from '../../../styles/tokens';
import { getErrorMessage } from '../../../utils/errorMessage';

/** Offers to share the changes and each file that never reached the server. */
export function UnsyncedItems() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const client = useWorkspaceClient();
  const { name } = useMembership();
  const changeCount = useOutbox().length;
  const files = useUnfinishedUploads()
    .map((upload) => ({ upload, record: getRecord(client, upload.entityType, upload.entityId) }))
    .filter(({ record }) => record);

  return (
    <View>
      <SectionHeader title={t('auth.accessLost.unsyncedTitle')} helpTopic="auth.unsyncedItems" />
      <Card dividerInset={sizes.rowDividerInset}>
        {changeCount > 0 && (
          <ShareRow
            icon="pencil-outline"
            title={t('auth.accessLost.changeCount', { count: changeCount })}
            subtitle={t('auth.accessLost.changesFormat')}
            share={() =>
              shareUnsyncedChanges(client, t('auth.accessLost.fileTitle', { name }), {
                t,
                formatters,
              })
            }
          />
        )}
        {files.map(({ upload, record }) => (
          <ShareRow
            key={upload.id}
            icon="file-outline"
            title={getRecordLabel(record)}
            subtitle={formatters.formatFileSize(upload.sizeBytes)}
            share={() => shareUnsyncedFile(client, record)}
          />
        ))}
      </Card>
    </View>
  );
}

function ShareRow({ icon, title, subtitle, share }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const shareMutation = useMutation({
    mutationFn: share,
    onError: (error) => showToast({ message: getErrorMessage(error, t) }),
  });

  return (
    <ListRow
      leading={<IconCircle icon={icon} tone="warning" />}
      title={title}
      subtitle={subtitle}
      numberOfLines={2}
      control={
        <Button
          variant="tonal"
          compact
          icon="share-variant-outline"
          label={t('auth.accessLost.share')}
          aria-label={t('auth.accessLost.shareItem', { title })}
          loading={shareMutation.isPending}
          onPress={() => shareMutation.mutate()}
          style={styles.button}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: { marginLeft: spacing.md, marginRight: spacing.lg },
}));
