import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { Icon } from './Icon';
import { ScrollFade } from './ScrollFade';
import { Touchable } from './Touchable';

const FADE_WIDTH = 12;

/**
 * A horizontally scrolling row of `FilterChip`s between the header and a list.
 * @param {object} props
 * @param {{ label: string, accessibilityLabel: string, onPress: () => void }} [props.sort]
 * @param {string} props.helpTopic
 */
export function FilterBar({ sort, helpTopic, children }) {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <View style={styles.scroller}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {children}
        </ScrollView>
        <ScrollFade horizontal size={FADE_WIDTH} />
      </View>
      {sort && (
        <Touchable aria-label={sort.accessibilityLabel} onPress={sort.onPress} style={styles.sort}>
          <Icon name="swap-vertical" size={18} />
          <AppText variant="bodySmall" weight="medium" color="textSecondary">
            {sort.label}
          </AppText>
        </Touchable>
      )}
      <HelpButton topic={helpTopic} />
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  scroller: { flex: 1 },
  chips: { alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.sm },
  sort: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
}));
