import { useMemo } from 'react';

import { getToneColors } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { getChipColors } from '../utils/chipColors';

/**
 * Returns the label and fill colors of `hex` in the current theme, or of `tone` without a `hex`.
 * @param {string | null | undefined} hex
 * @param {import('../styles/theme').Tone} [tone]
 * @returns {{ label: string, fill: string, needsBorder?: boolean }}
 */
export function useTintColors(hex, tone = 'neutral') {
  const theme = useTheme();
  return useMemo(
    () => (hex ? getChipColors(hex, theme) : getToneColors(tone, theme)),
    [hex, tone, theme],
  );
}
