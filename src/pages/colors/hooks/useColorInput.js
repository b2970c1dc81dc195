import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { createSelection, setChannel } from '../../../utils/colorSelection';
import { parseHexInput } from '../../../utils/hexInput';

/** Errors that further typing can resolve. They show once the field is left or the form is saved. */
const INCOMPLETE_ERROR_CODES = ['empty', 'tooFewDigits'];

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
  const [selection, setSelection] = useState(() => createSelection(text));
  const [isTyping, setIsTyping] = useState(false);
  const [presetName, setPresetName] = useState(null);
  const { error } = parseHexInput(text);
  const isIncomplete =
    isTyping && !fieldState.invalid && INCOMPLETE_ERROR_CODES.includes(error?.code);

  const applySelection = (newSelection) => {
    setSelection(newSelection);
    setFieldValue('hex', newSelection.hex);
  };

  return {
    text,
    hex: selection.hex,
    hsl: selection.hsl,
    /** Why `text` is not a color. */
    error,
    isErrorShown: Boolean(error) && !isIncomplete,
    changeText(newText) {
      const { hex } = parseHexInput(newText);
      if (hex) setSelection(createSelection(hex, selection.hsl));
      setIsTyping(true);
      setFieldValue('hex', newText);
    },
    finishTyping: () => setIsTyping(false),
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
