import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { createSelection, setChannel } from '../../../utils/colorSelection';
import { parseHexInput } from '../../../utils/hexInput';

/** Errors that further typing can resolve. They show once the field is left or the form is saved. */
const INCOMPLETE_ERROR_CODES = ['empty', 'tooFewDigits'];

/** What the preview and the sliders show until the form has a color. */
const INITIAL_HEX = '#1792FE';

/** @typedef {ReturnType<typeof useColorInput>} ColorInput */

/**
 * Keeps the hex field, the presets and the sliders in step. The form holds the text as typed, and
 * this hook holds the last valid color.
 * @param {import('./useColorForm').ColorForm} form
 */
export function useColorInput({ control, setFieldValue }) {
  const name = useWatch({ control, name: 'name' });
  const { field, fieldState } = useController({ control, name: 'hex' });
  const { value: text } = field;
  const [selection, setSelection] = useState(() => createSelection(text || INITIAL_HEX));
  const [hasLeftField, setHasLeftField] = useState(false);
  const [presetName, setPresetName] = useState(null);
  const { error } = parseHexInput(text);
  const isIncomplete =
    !hasLeftField && !fieldState.invalid && INCOMPLETE_ERROR_CODES.includes(error?.code);

  const applySelection = (newSelection) => {
    setSelection(newSelection);
    setFieldValue('hex', newSelection.hex);
  };

  return {
    text,
    hex: selection.hex,
    hsl: selection.hsl,
    isEmpty: error?.code === 'empty',
    /** Why `text` is not a color. */
    error,
    isErrorShown: Boolean(error) && !isIncomplete,
    changeText(newText) {
      const { hex } = parseHexInput(newText);
      if (hex) setSelection(createSelection(hex, selection.hsl));
      setHasLeftField(false);
      setFieldValue('hex', newText);
    },
    finishTyping: () => setHasLeftField(true),
    changeChannel: (channel, value) => applySelection(setChannel(selection, channel, value)),
    /** Also fills a name that is empty, or that the previous preset filled. */
    selectPreset(preset) {
      applySelection(createSelection(preset.hex));
      if (name.trim() !== '' && name !== presetName) return;
      setPresetName(preset.name);
      setFieldValue('name', preset.name);
    },
  };
}
