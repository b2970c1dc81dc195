import { useRef, useState } from 'react';

import { useFormatters } from '../../../hooks/useFormatters';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { createTable } from '../../../services/import/createTable';
import { DEFAULT_ENCODING } from '../../../services/import/decodeText';
import { assignField } from '../../../services/import/matchColumns';
import { planImport } from '../../../services/import/planImport';
import { findQuestions, resolveAnswers } from '../../../services/import/questions';
import { pickImportFile, readTable } from '../../../services/import/readTable';
import { useImportRun } from './useImportRun';

/** @typedef {ReturnType<typeof useImportFlow>} ImportFlow */

const INITIAL_STATE = {
  /** @type {'file' | 'columns' | 'questions' | 'preview' | 'save'} */
  step: 'file',
  file: null,
  encoding: DEFAULT_ENCODING,
  fileError: null,
  table: null,
  questions: [],
  userAnswers: {},
  createsCategories: true,
  plan: null,
};

/**
 * The state of an import, and the actions that move it from step to step.
 * @param {string} entityType
 */
export function useImportFlow(entityType) {
  const client = useWorkspaceClient();
  const formatters = useFormatters();
  const run = useImportRun();
  const [state, setState] = useState(INITIAL_STATE);
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);
  const { file, table, questions, userAnswers, plan } = state;

  const updateState = (values) => setState((current) => ({ ...current, ...values }));

  /** Ignores an action during a task, whose result would no longer match the screen. */
  const updateWhenIdle = (values) => {
    if (!isBusyRef.current) updateState(values);
  };

  /** Runs one task at a time, and applies the state that it returns. */
  async function runTask(task) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      updateState(await task());
    } catch (fileError) {
      updateState({ step: 'file', fileError });
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  async function openFile(newFile, encoding) {
    updateState({ ...INITIAL_STATE, file: newFile, encoding });
    return { step: 'columns', table: await readTable(newFile, { entityType, encoding }) };
  }

  async function createPreview(changes) {
    const next = { ...state, ...changes };
    const newPlan = await planImport(client, table, {
      answers: resolveAnswers(next.questions, next.userAnswers),
      createsCategories: next.createsCategories,
      formatters,
    });
    return { ...changes, step: 'preview', plan: newPlan };
  }

  async function pickAndOpenFile() {
    const pickedFile = await pickImportFile(client.adapters);
    return pickedFile ? openFile(pickedFile, DEFAULT_ENCODING) : {};
  }

  async function checkColumns() {
    const newQuestions = await findQuestions(table);
    return Object.values(resolveAnswers(newQuestions, userAnswers)).every(Boolean)
      ? createPreview({ questions: newQuestions })
      : { step: 'questions', questions: newQuestions };
  }

  return {
    ...state,
    entityType,
    isBusy,
    run,
    answers: resolveAnswers(questions, userAnswers),
    chooseFile: () => runTask(pickAndOpenFile),
    chooseEncoding: (encoding) => runTask(() => openFile(file, encoding)),
    chooseHeader: (headerIndex) =>
      runTask(async () => ({ table: await createTable({ ...table, headerIndex }) })),
    chooseField: (column, fieldName) =>
      updateWhenIdle({ table: assignField(table, column, fieldName) }),
    confirmColumns: () => runTask(checkColumns),
    answerQuestion: (id, answer) =>
      updateWhenIdle({ userAnswers: { ...userAnswers, [id]: answer } }),
    /** @param {{ userAnswers?: object, createsCategories?: boolean }} [changes] */
    showPreview: (changes) => runTask(() => createPreview(changes)),
    returnToStep: (step) => updateWhenIdle({ step }),
    startImport() {
      updateState({ step: 'save' });
      run.startRun(plan);
    },
  };
}
