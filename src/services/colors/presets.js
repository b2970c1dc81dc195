/** @typedef {{ id: string, hex: string, isStarter?: boolean }} Preset Named by `colors.presets.<id>`. */

/** @type {Preset[]} The starter palette is the subset marked `isStarter`. */
export const PRESETS = [
  { id: 'crimson', hex: '#BE123C' },
  { id: 'tomato', hex: '#E5484D', isStarter: true },
  { id: 'tangerine', hex: '#F47C20', isStarter: true },
  { id: 'amber', hex: '#F5B014', isStarter: true },
  { id: 'lemon', hex: '#E3CF2B' },
  { id: 'lime', hex: '#84C225' },
  { id: 'fern', hex: '#2E9E5B', isStarter: true },
  { id: 'pine', hex: '#166547' },
  { id: 'teal', hex: '#0F9B8E', isStarter: true },
  { id: 'lagoon', hex: '#17B4D3' },
  { id: 'azure', hex: '#1792FE', isStarter: true },
  { id: 'cobalt', hex: '#2553D6' },
  { id: 'navy', hex: '#1E3567' },
  { id: 'violet', hex: '#7C4DDB', isStarter: true },
  { id: 'orchid', hex: '#B750C9' },
  { id: 'rose', hex: '#EC6A9F', isStarter: true },
  { id: 'plum', hex: '#76285F' },
  { id: 'cocoa', hex: '#8A5A3C' },
  { id: 'sand', hex: '#CDB48A' },
  { id: 'slate', hex: '#64748B' },
  { id: 'graphite', hex: '#2B313B' },
];
