import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { SwitchRow } from '../../SwitchRow';

/** @param {import('./types').FieldComponentProps} props */
export function SwitchField({ label, helpTopic, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <SwitchRow label={label} helpTopic={helpTopic} checked={value} onChange={onChange} />
      <View style={styles.border} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    minHeight: 56,
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // An overlay, so that the label and the help button align with those of the other fields.
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    pointerEvents: 'none',
  },
}));
