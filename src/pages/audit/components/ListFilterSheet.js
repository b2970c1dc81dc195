import { useTranslation } from 'react-i18next';

import { EntityTypeIcon } from '../../../components/audit/EntityTypeIcon';
import { OptionSheet } from '../../../components/OptionSheet';
import { ENTITY_DEFINITIONS } from '../../../entities';
import { ACCOUNT_ENTITY_TYPES, getAuditedTypeTitle } from '../../../services/audit/describeValue';

const ENTITY_TYPES = [
  ...ENTITY_DEFINITIONS.map((definition) => definition.entityType),
  ...ACCOUNT_ENTITY_TYPES,
];

/** @param {import('./TrailFilters').FilterSheetProps} props */
export function ListFilterSheet({ selection, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const options = [null, ...ENTITY_TYPES].map((entityType) => ({
    value: entityType,
    label: entityType ? getAuditedTypeTitle(entityType, t) : t('audit.filters.allLists'),
    leading: <EntityTypeIcon entityType={entityType} size={32} />,
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title={t('audit.filters.list')}
      helpTopic="audit.listFilter"
      options={options}
      value={selection.entityType}
      onSelect={(entityType) => onChange({ entityType })}
    />
  );
}
