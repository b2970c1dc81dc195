import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

/**
 * A tab bar for the top of a card.
 * @param {object} props
 * @param {{ value: string, label: string, count?: number | string }[]} props.tabs
 * @param {string} props.value The selected tab.
 * @param {(value: string) => void} props.onChange
 */
export function Tabs({ tabs, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            feedback="highlight"
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <View style={styles.content}>
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                style={styles.label}
              >
                {tab.label}
              </AppText>
              {Boolean(tab.count) && (
                <Tag label={String(tab.count)} tone={isSelected ? 'primary' : 'neutral'} />
              )}
              {isSelected && <View style={styles.indicator} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  content: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
