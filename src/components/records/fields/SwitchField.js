import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { SwitchRow } from '../../SwitchRow';

/** @param {import('./types').FieldComponentProps} props */
export function SwitchField({ label, helpTopic, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <SwitchRow label={label} helpTopic={helpTopic} checked={value} onChange={onChange} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    minHeight: 56,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
