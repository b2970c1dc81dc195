import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PRESETS } from '../../../services/colors/presets';

/** @returns {(import('../../../services/colors/presets').Preset & { name: string })[]} */
export function usePresets() {
  const { t } = useTranslation();
  return useMemo(
    () => PRESETS.map((preset) => ({ ...preset, name: t(`colors.presets.${preset.id}`) })),
    [t],
  );
}
