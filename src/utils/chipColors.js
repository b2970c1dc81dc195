import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const LIGHT_RULE = { fillRatio: 0.12, labelTarget: '#000000', minLabelContrast: 5.5 };
const DARK_RULE = { fillRatio: 0.2, labelTarget: '#FFFFFF', minLabelContrast: 7 };
const LABEL_STEP_COUNT = 20;
const MIN_EDGE_CONTRAST = 1.5;

/** Interpolates sRGB channels. colord's own `mix` interpolates in CIELAB, which shifts hues. */
function mixChannels(baseHex, addedHex, ratio) {
  const base = colord(baseHex).toRgb();
  const added = colord(addedHex).toRgb();
  const [r, g, b] = ['r', 'g', 'b'].map((channel) =>
    Math.round(base[channel] + (added[channel] - base[channel]) * ratio),
  );
  return colord({ r, g, b }).toHex().toUpperCase();
}

function findLabelColor(hex, fill, { labelTarget, minLabelContrast }) {
  for (let step = 0; step < LABEL_STEP_COUNT; step += 1) {
    const label = mixChannels(hex, labelTarget, step / LABEL_STEP_COUNT);
    if (colord(label).contrast(fill) >= minLabelContrast) return label;
  }
  return labelTarget;
}

/**
 * Derives a readable label and fill from any color.
 * @param {string} hex `#RRGGBB`
 * @param {{ isDark: boolean, colors: { surface: string } }} theme
 * @returns {{ label: string, fill: string, needsBorder: boolean }} `needsBorder` is true when `hex`
 *   is too close to the surface to have a visible edge.
 */
export function getChipColors(hex, { isDark, colors }) {
  const rule = isDark ? DARK_RULE : LIGHT_RULE;
  const fill = mixChannels(colors.surface, hex, rule.fillRatio);
  return {
    label: findLabelColor(hex, fill, rule),
    fill,
    needsBorder: colord(hex).contrast(colors.surface) < MIN_EDGE_CONTRAST,
  };
}

/**
 * Returns the color of an icon drawn directly on `hex`: white where it reaches WCAG's 3:1.
 * @param {string} hex `#RRGGBB`
 * @returns {string}
 */
export function getIconColorOn(hex) {
  return colord('#FFFFFF').isReadable(hex, { size: 'large' }) ? '#FFFFFF' : '#000000';
}
