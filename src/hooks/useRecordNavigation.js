import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { getEditorRoute, getListRoute, getRecordRoute } from '../navigation/recordRoutes';

/** @typedef {(record: { entityType: string, id: string }) => void} OpenRecordScreen */

/**
 * @typedef {object} RecordNavigation
 * @property {(entityType: string, params?: { initialFilters?: object }) => void} openList
 * @property {(entityType: string, params?: { newId?: string, initialValues?: object }) => void} openNewRecord
 * @property {OpenRecordScreen} openRecord
 * @property {OpenRecordScreen} openEditor
 * @property {OpenRecordScreen} openHistory
 * @property {OpenRecordScreen} openReferrers
 */

/**
 * Returns stable functions that open a record's screens. They push, because one screen can be on
 * the stack twice, as when a picker creates a record from inside an editor.
 * @returns {RecordNavigation}
 */
export function useRecordNavigation() {
  const navigation = useNavigation();

  return useMemo(() => {
    const pushRoute = ({ name, params }, extraParams) => {
      // The second tap of a double tap arrives after the first has moved the focus.
      if (navigation.isFocused()) navigation.push(name, { ...params, ...extraParams });
    };
    return {
      openList: (entityType, params) => pushRoute(getListRoute(entityType), params),
      openRecord: (record) => pushRoute(getRecordRoute(record)),
      openEditor: ({ entityType, id }) => pushRoute(getEditorRoute(entityType, id)),
      openNewRecord: (entityType, params) => pushRoute(getEditorRoute(entityType), params),
      openHistory: ({ entityType, id }) =>
        pushRoute({ name: 'RecordHistory', params: { entityType, id } }),
      openReferrers: ({ entityType, id }) =>
        pushRoute({ name: 'Referrers', params: { entityType, id } }),
    };
  }, [navigation]);
}
