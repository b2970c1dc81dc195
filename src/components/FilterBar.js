import { ScrollView, View } from 'react-native';

import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { Icon } from './Icon';
import { ScrollFade } from './ScrollFade';
import { Touchable } from './Touchable';

const FADE_WIDTH = 20;

/**
 * A horizontally scrolling row of `FilterChip`s between the header and a list. A chevron shows
 * that more chips follow.
 * @param {object} props
 * @param {{ label: string, accessibilityLabel: string, onPress: () => void }} [props.sort]
 * @param {string} props.helpTopic
 */
export function FilterBar({ sort, helpTopic, children }) {
  const styles = useStyles();
  const { hasOverflow, scrollViewProps } = useScrollOverflow('x');

  return (
    <View style={styles.bar}>
      <View style={styles.scroller}>
        <ScrollView
          {...scrollViewProps}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {children}
        </ScrollView>
        {hasOverflow && <OverflowCue />}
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

function OverflowCue() {
  const styles = useStyles();

  return (
    <View style={styles.cue}>
      <View style={styles.cueFade}>
        <ScrollFade horizontal size={FADE_WIDTH} />
      </View>
      <View style={styles.cueIcon}>
        <Icon name="chevron-right" size={18} color="outline" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  scroller: { flex: 1 },
  chips: { alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.sm },
  cue: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  cueFade: { width: FADE_WIDTH },
  cueIcon: { justifyContent: 'center', backgroundColor: colors.background },
  sort: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
}));
