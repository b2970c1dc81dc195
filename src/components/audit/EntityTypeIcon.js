import { getEntityDefinition } from '../../entities';
import { IconCircle } from '../IconCircle';

const ACCOUNT_TYPE_ICONS = {
  workspace: 'domain',
  member: 'account-multiple-outline',
  appToken: 'connection',
};

/**
 * The icon of any type in the trail, a type from a newer server included.
 * @param {{ entityType: string | null, size?: number }} props
 */
export function EntityTypeIcon({ entityType, size }) {
  const definition = getEntityDefinition(entityType);
  const icon = definition?.icon ?? ACCOUNT_TYPE_ICONS[entityType] ?? 'format-list-bulleted';
  return <IconCircle icon={icon} tint={definition?.tint} size={size} />;
}
