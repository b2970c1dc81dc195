import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../IconCircle';

const EVENT_APPEARANCES = {
  created: { icon: 'plus', tone: 'success' },
  updated: { icon: 'pencil-outline', tone: 'primary' },
  deleted: { icon: 'trash-can-outline', tone: 'error' },
  restored: { icon: 'restore', tone: 'success' },
  deactivated: { icon: 'eye-off-outline', tone: 'neutral' },
  reactivated: { icon: 'eye-outline', tone: 'success' },
};

/**
 * What happened in an entry, or the warning icon when it is flagged.
 * @param {{ event: import('../../services/audit/entryValues').EntryEvent, isFlagged?: boolean }} props
 */
export function EventIcon({ event, isFlagged }) {
  const { t } = useTranslation();
  if (!isFlagged) return <IconCircle {...EVENT_APPEARANCES[event]} />;

  return (
    <View role="img" aria-label={t('audit.flaggedIcon')}>
      <IconCircle icon="alert" tone="warning" />
    </View>
  );
}
