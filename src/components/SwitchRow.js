import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../hooks/useAdapters';
import { SettingRow } from './SettingRow';
import { Switch } from './Switch';

/**
 * A `SettingRow` that toggles on a tap. Takes its `description`, `value` and `helpTopic` too.
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} props.checked
 * @param {(checked: boolean) => void} props.onChange
 * @param {boolean} [props.locked]
 */
export function SwitchRow({ label, checked, onChange, locked, ...rowProps }) {
  const { haptics } = useAdapters();

  const toggleValue = () => {
    haptics.notifySelection();
    onChange(!checked);
  };

  return (
    <SettingRow
      role="switch"
      aria-label={label}
      aria-checked={checked}
      aria-disabled={locked}
      accessibilityHint={rowProps.value ?? rowProps.description}
      label={label}
      locked={locked}
      valueColor="textSecondary"
      trailing={
        <View style={styles.indicator}>
          <Switch checked={checked} disabled={locked} />
        </View>
      }
      onPress={toggleValue}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { marginLeft: 6 },
});
