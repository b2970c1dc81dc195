import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../hooks/useAdapters';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { replaceColor } from '../../../services/colors/replaceColor';

/**
 * @typedef {object} ReplacementState
 * @property {'choosing' | 'running' | 'finished'} step
 * @property {import('../../../entities/types').EntityRecord} source
 * @property {import('../../../entities/types').EntityRecord} [target]
 * @property {{ processedCount: number, totalCount: number }} [progress] While running.
 * @property {{ movedCount: number, skippedCount: number }} [result] When finished.
 * @property {Error} [error] Why the last run returned to choosing.
 */

/** @typedef {ReturnType<typeof useColorReplacement>} ColorReplacement */

/** The "Replace with…" flow. Render `<ReplaceColorSheet replacement={…} />`. */
export function useColorReplacement() {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const client = useWorkspaceClient();
  const [state, setState] = useState(null);

  return {
    /** @type {ReplacementState | null} */
    state,
    getAction: (source) => ({
      icon: 'swap-horizontal',
      label: t('colors.replace.action'),
      onPress: () => setState({ step: 'choosing', source }),
    }),
    selectTarget: (target) => setState({ ...state, target }),
    async moveReferrers() {
      const { source, target } = state;
      try {
        const result = await replaceColor(client, {
          sourceId: source.id,
          targetId: target.id,
          onProgress: (progress) => setState({ step: 'running', source, target, progress }),
        });
        haptics.notifySuccess();
        setState({ step: 'finished', source, target, result });
      } catch (error) {
        haptics.notifyError();
        setState({ step: 'choosing', source, target, error });
      }
    },
    closeSheet() {
      if (state?.step !== 'running') setState(null);
    },
  };
}
