import { RecordListScaffold } from '../../components/records/RecordListScaffold';
import { useRecordList } from '../../hooks/useRecordList';
import { COMPONENTS_BY_ENTITY_TYPE } from './typeComponents';

export function RecordListScreen({ route }) {
  const { entityType, initialFilters } = route.params;
  const list = useRecordList(entityType, { initialFilters });

  return <RecordListScaffold list={list} Row={COMPONENTS_BY_ENTITY_TYPE[entityType]?.Row} />;
}
