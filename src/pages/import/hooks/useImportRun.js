import { useEffect, useRef, useState } from 'react';

import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { countRowsToSave } from '../../../services/import/planImport';
import { runImport } from '../../../services/import/runImport';

/**
 * @typedef {object} ImportRun
 * @property {'idle' | 'running' | 'complete' | 'stopped' | 'failed'} status
 * @property {number} savedRowCount
 * @property {Error} [error]
 * @property {(plan: import('../../../services/import/types').ImportPlan) => Promise<void>} startRun
 * @property {() => void} stopRun Stops after the current batch, as leaving the screen does.
 */

/** @returns {ImportRun} */
export function useImportRun() {
  const client = useWorkspaceClient();
  const controllerRef = useRef(null);
  const [state, setState] = useState({ status: 'idle', savedRowCount: 0 });

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startRun = async (plan) => {
    // Running a plan twice would create its records twice.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    let savedRowCount = 0;
    const onProgress = (count) => {
      savedRowCount = count;
      setState({ status: 'running', savedRowCount });
    };

    onProgress(0);
    try {
      await runImport(client, plan, { signal: controllerRef.current.signal, onProgress });
      const isComplete = savedRowCount === countRowsToSave(plan);
      if (isComplete) client.adapters.haptics.notifySuccess();
      setState({ status: isComplete ? 'complete' : 'stopped', savedRowCount });
    } catch (error) {
      client.adapters.haptics.notifyError();
      setState({ status: 'failed', savedRowCount, error });
    } finally {
      controllerRef.current = null;
    }
  };

  return { ...state, startRun, stopRun: () => controllerRef.current?.abort() };
}
