import { RecordListScaffold } from '../../components/records/RecordListScaffold';
import { useRecordList } from '../../hooks/useRecordList';
import { IMAGE_ROW_DIVIDER_INSET, ImageRow } from './components/ImageRow';

export function ImagesScreen() {
  const list = useRecordList('image');
  return <RecordListScaffold list={list} Row={ImageRow} dividerInset={IMAGE_ROW_DIVIDER_INSET} />;
}
