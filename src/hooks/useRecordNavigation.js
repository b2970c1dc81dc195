import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { getEditorRoute, getListRoute, getRecordRoute } from '../navigation/recordRoutes';

/**
 * Returns stable functions that open a record's screens. They push, because one screen can be on
 * the stack twice, as when a picker creates a record from inside an editor.
 */
export function useRecordNavigation() {
  const navigation = useNavigation();

  return useMemo(() => {
    const pushRoute = ({ name, params }, extraParams) => {
      // The second tap of a double tap arrives after the first has moved the focus.
      if (navigation.isFocused()) navigation.push(name, { ...params, ...extraParams });
    };
    return {
      /** @type {(entityType: string, params?: { initialFilters?: object }) => void} */
      openList: (entityType, params) => pushRoute(getListRoute(entityType), params),
      openRecord: (record) => pushRoute(getRecordRoute(record)),
      openEditor: ({ entityType, id }) => pushRoute(getEditorRoute(entityType, id)),
      /** @type {(entityType: string, params?: { newId?: string, initialValues?: object }) => void} */
      openNewRecord: (entityType, params) => pushRoute(getEditorRoute(entityType), params),
      openHistory: ({ entityType, id }) =>
        pushRoute({ name: 'RecordHistory', params: { entityType, id } }),
      openReferrers: ({ entityType, id }) =>
        pushRoute({ name: 'Referrers', params: { entityType, id } }),
    };
  }, [navigation]);
}
