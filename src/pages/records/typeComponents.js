import { HolidayRow } from './components/HolidayRow';
import { PaymentTermDates } from './components/PaymentTermDates';

/**
 * The one component that a plain type may add: a `Row` that replaces `RecordRow` in its list, or an
 * `EditorPreview` that gets the `form` and follows the fields.
 * @type {Record<string, { Row?: import('react').ComponentType, EditorPreview?: import('react').ComponentType }>}
 */
export const COMPONENTS_BY_ENTITY_TYPE = {
  holiday: { Row: HolidayRow },
  paymentTerm: { EditorPreview: PaymentTermDates },
};
