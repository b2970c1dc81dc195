import { useImperativeHandle, useRef, useState } from 'react';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

/**
 * A text field with a floating label. `suffix` is a unit after the value. `ref` and all other props
 * go to `TextInput`.
 * @param {import('./FieldFrame').FieldProps & import('react-native').TextInputProps & { suffix?: string }} props
 */
export function FormField({
  ref,
  label,
  error,
  errorAction,
  invalid,
  hint,
  helpTopic,
  leading,
  trailing,
  suffix,
  disabled,
  style,
  value,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasValue = Boolean(value);
  const isInUse = hasValue || isFocused;
  useImperativeHandle(ref, () => inputRef.current, []);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      errorAction={errorAction}
      invalid={invalid}
      hint={hint}
      helpTopic={helpTopic}
      leading={leading}
      trailing={trailing}
      disabled={disabled}
      hasValue={hasValue}
      isFocused={isFocused}
      pressableProps={{ accessible: false, tabIndex: -1, onPress: () => inputRef.current.focus() }}
      style={style}
    >
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        editable={!disabled}
        {...inputProps}
        placeholder={isFocused ? inputProps.placeholder : undefined}
        value={value ?? ''}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={inputProps.multiline && isInUse && styles.multiline}
      />
      {Boolean(suffix) && isInUse && (
        <AppText variant="input" color="textSecondary">
          {suffix}
        </AppText>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ typography }) => ({
  multiline: {
    minHeight: typography.input.lineHeight * 3,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
}));
