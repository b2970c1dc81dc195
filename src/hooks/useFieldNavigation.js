import { useState } from 'react';
import { Keyboard } from 'react-native';

import { spacing } from '../styles/tokens';

function createFieldNavigation(fieldNames) {
  const viewsByName = {};
  const inputsByName = {};
  let scrollView = null;
  let contentView = null;

  return {
    registerScrollView(view) {
      scrollView = view;
    },
    registerContentView(view) {
      contentView = view;
    },
    registerFieldView(fieldName, view) {
      viewsByName[fieldName] = view;
    },
    registerInput(fieldName, input) {
      inputsByName[fieldName] = input;
    },
    /** Focuses the text input after `fieldName`, or closes the keyboard after the last one. */
    focusNextInput(fieldName) {
      const nextName = fieldNames
        .slice(fieldNames.indexOf(fieldName) + 1)
        .find((name) => inputsByName[name]);
      if (nextName) inputsByName[nextName].focus();
      else Keyboard.dismiss();
    },
    /** Scrolls to the first field that has an entry in `errors`, and focuses its text input. */
    revealFirstError(errors) {
      const fieldName = fieldNames.find((name) => errors[name]);
      if (inputsByName[fieldName]) inputsByName[fieldName].focus();
      else Keyboard.dismiss();
      viewsByName[fieldName]?.measureLayout(contentView, (_left, top) =>
        scrollView.scrollTo({ y: Math.max(top - spacing.xxl, 0) }),
      );
    },
  };
}

/**
 * Moves the focus and the scroll position between a form's fields.
 * @param {import('../entities/types').FieldDefinition[]} fields In screen order.
 * @returns {ReturnType<typeof createFieldNavigation>}
 */
export function useFieldNavigation(fields) {
  const [fieldNavigation] = useState(() =>
    createFieldNavigation(fields.map((field) => field.name)),
  );
  return fieldNavigation;
}
