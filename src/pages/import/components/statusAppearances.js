/** @type {Record<import('../../../services/import/types').RowStatus, { icon: string, tone: import('../../../styles/theme').Tone }>} */
export const STATUS_APPEARANCES = {
  new: { icon: 'plus', tone: 'success' },
  changed: { icon: 'pencil-outline', tone: 'primary' },
  unchanged: { icon: 'equal', tone: 'neutral' },
  rejected: { icon: 'alert-circle-outline', tone: 'error' },
};
