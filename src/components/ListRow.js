import { isValidElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of a `Card` or `CardList`. Other props go to the root view.
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.subtitle] Text, or an element.
 * @param {import('react').ReactNode} [props.leading] An `Avatar`, `IconCircle` or `Swatch`.
 * @param {import('react').ReactNode} [props.tag] Shown directly after the title.
 * @param {import('react').ReactNode} [props.trailing] Non-interactive content, such as a chip.
 *   With large text it moves below the subtitle.
 * @param {import('react').ReactNode} [props.trailingIcon] Stays at the end of the row.
 * @param {import('react').ReactNode} [props.control] A separate target, such as an `IconButton`.
 * @param {boolean} [props.chevron]
 * @param {boolean} [props.muted] Secondary title color, for an inactive record.
 * @param {number} [props.numberOfLines] The line limit of the title and of the subtitle.
 *   Large text doubles it.
 * @param {() => void} [props.onPress]
 * @param {import('react').ReactNode} [props.children] Further lines below the subtitle.
 */
export function ListRow({
  title,
  subtitle,
  leading,
  tag,
  trailing,
  trailingIcon,
  control,
  chevron,
  muted,
  numberOfLines = 1,
  onPress,
  style,
  children,
  ...rootProps
}) {
  const styles = useStyles();
  const isStacked = useWindowLayout().columnCount === 1;
  const lineLimit = isStacked ? numberOfLines * 2 : numberOfLines;
  const Root = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, feedback: 'highlight' };

  return (
    <View style={styles.container}>
      <Root
        {...pressProps}
        {...rootProps}
        style={[styles.row, control && styles.rowBeforeControl, style]}
      >
        {leading}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText
              variant="rowTitle"
              color={muted ? 'textSecondary' : 'textPrimary'}
              numberOfLines={lineLimit}
              style={styles.title}
            >
              {title}
            </AppText>
            {tag}
          </View>
          {isValidElement(subtitle)
            ? subtitle
            : Boolean(subtitle) && (
                <AppText variant="bodySmall" color="textSecondary" numberOfLines={lineLimit}>
                  {subtitle}
                </AppText>
              )}
          {trailing && isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
          {children}
        </View>
        {trailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
        {trailingIcon}
        {chevron && <Icon name="chevron-right" color="outline" style={styles.chevron} />}
      </Root>
      {control}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowBeforeControl: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  trailing: { maxWidth: '42%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start' },
  chevron: { marginHorizontal: -6 },
}));
