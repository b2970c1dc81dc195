import { useTranslation } from 'react-i18next';

import { getEntityDefinition, getRecordLabel, MASTER_LIST_DEFINITIONS } from '../../entities';
import { getEntityName, getFieldLabel } from '../../entities/labels';
import { useWorkspaceClient } from '../../hooks/useWorkspaceClient';
import { getRecordRoute } from '../../navigation/recordRoutes';
import { getRecordColor } from '../../services/recordColor';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { RecordIcon } from './RecordIcon';

export const REFERRER_DIVIDER_INSET = 60;

/** The generic editor serves only master lists; another type needs a screen of its own. */
function hasRecordScreen(record) {
  return (
    MASTER_LIST_DEFINITIONS.includes(getEntityDefinition(record.entityType)) ||
    getRecordRoute(record).name !== 'RecordEditor'
  );
}

/**
 * A compact row for one result of `findReferences`. A default is named by its setting.
 * @param {{ reference: { record: object, fieldName: string }, onOpen: (record: object) => void }} props
 */
export function ReferrerRow({ reference: { record, fieldName }, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = getRecordColor(useWorkspaceClient(), record);
  const label = getRecordLabel(record);
  const canOpen = hasRecordScreen(record);

  return (
    <ListRow
      title={label || getFieldLabel(record.entityType, fieldName, t)}
      leading={<RecordIcon record={record} hex={color?.hex} size={32} />}
      numberOfLines={2}
      muted={!record.active}
      trailing={
        Boolean(label) && (
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {record.code ?? getEntityName(record.entityType, t)}
          </AppText>
        )
      }
      chevron={canOpen}
      onPress={canOpen ? () => onOpen(record) : undefined}
      style={styles.row}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { minHeight: 52, paddingVertical: spacing.sm },
}));
