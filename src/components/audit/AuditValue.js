import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { ColorChip } from '../ColorChip';

/**
 * A value of an entry: a chip for a color, otherwise text. Other props go to `AppText`.
 * @param {object} props
 * @param {import('../../services/audit/describeValue').DescribedValue} props.value
 * @param {boolean} [props.emphasized] For the value that the record ended up with.
 * @param {boolean} [props.struck] For a value that was not applied.
 */
export function AuditValue({ value, emphasized, struck, ...textProps }) {
  if (value.hex) return <ColorChip name={value.text} hex={value.hex} />;
  const isEmphasized = emphasized && !value.isEmpty;

  return (
    <AppText
      weight={isEmphasized ? 'semibold' : 'regular'}
      color={isEmphasized ? 'textPrimary' : 'textSecondary'}
      {...textProps}
      style={[styles.text, struck && styles.struck]}
    >
      {value.text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
