/** @typedef {{ name: string, params?: object }} RouteTarget */

/**
 * Route names of the entity types that have their own screens. Any other type, and any omitted
 * screen, uses the generic list and editor.
 * @type {Record<string, { list?: string, editor?: string, detail?: string }>}
 */
const ROUTE_NAMES_BY_ENTITY_TYPE = {
  color: { list: 'Colors', editor: 'ColorEditor' },
  customer: { detail: 'CustomerDetail' },
  document: { list: 'Documents', editor: 'DocumentViewer' },
  image: { list: 'Images', editor: 'ImageEditor' },
  invoiceLayout: { list: 'InvoiceLayouts', editor: 'InvoiceLayoutEditor' },
  settings: { editor: 'Settings' },
};

/**
 * @param {string} entityType
 * @returns {RouteTarget}
 */
export function getListRoute(entityType) {
  const name = ROUTE_NAMES_BY_ENTITY_TYPE[entityType]?.list;
  return name ? { name } : { name: 'RecordList', params: { entityType } };
}

/**
 * @param {string} entityType
 * @param {string} [id] Omitted for a new record.
 * @returns {RouteTarget}
 */
export function getEditorRoute(entityType, id) {
  const name = ROUTE_NAMES_BY_ENTITY_TYPE[entityType]?.editor;
  return name ? { name, params: { id } } : { name: 'RecordEditor', params: { entityType, id } };
}

/**
 * Returns the screen that a tap on `record` opens: its detail screen, or else its editor.
 * @param {{ entityType: string, id: string }} record
 * @returns {RouteTarget}
 */
export function getRecordRoute({ entityType, id }) {
  const name = ROUTE_NAMES_BY_ENTITY_TYPE[entityType]?.detail;
  return name ? { name, params: { id } } : getEditorRoute(entityType, id);
}
