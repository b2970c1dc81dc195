/** One tint per family of lists. */
export const TINTS = {
  people: '#0B6BE8',
  work: '#0F9B8E',
  billing: '#7C4DDB',
  appearance: '#D9467F',
  tools: '#0B5ED7',
};
