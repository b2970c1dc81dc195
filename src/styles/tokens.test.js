import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { darkColors, lightColors } from './tokens';

extend([a11yPlugin]);

const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [
    'background',
    'surface',
    'surfaceVariant',
    'headerField',
    'primaryContainer',
    'successContainer',
    'warningContainer',
    'errorContainer',
  ],
  textSecondary: ['background', 'surface', 'surfaceVariant', 'headerField'],
  primary: ['background', 'surface', 'primaryContainer'],
  success: ['surface', 'successContainer'],
  warning: ['surface', 'warningContainer'],
  error: ['background', 'surface', 'errorContainer'],
  onPrimary: ['primary', 'success', 'warning', 'error'],
  onOffline: ['offline'],
  onHeader: ['headerStart', 'headerEnd'],
  onHeaderSecondary: ['headerStart', 'headerEnd'],
  onHeaderButton: ['headerButton'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text color of the %s theme meets WCAG AA on its backgrounds', (_name, colors) => {
  const unreadablePairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
    .flatMap(([text, backgrounds]) => backgrounds.map((background) => [text, background]))
    .filter(([text, background]) => !colord(colors[text]).isReadable(colors[background]));

  expect(unreadablePairs).toEqual([]);
});
