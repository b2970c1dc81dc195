import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { Divider } from './Divider';

/**
 * A rounded surface. Other props go to `View`.
 * @param {object} props
 * @param {boolean} [props.outlined] A border instead of a shadow, for a card inside a sheet.
 * @param {boolean} [props.padded]
 * @param {number} [props.dividerInset] When set, dividers with this inset separate the children.
 */
export function Card({ outlined, padded, dividerInset, style, children, ...viewProps }) {
  const styles = useStyles();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        outlined ? styles.outlined : styles.elevated,
        padded && styles.padded,
        style,
      ]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && dividerInset !== undefined && (
            <Divider inset={dividerInset} style={styles.divider} />
          )}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  elevated: { boxShadow: shadows.card },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  padded: { padding: spacing.lg },
  divider: { marginTop: -1 },
}));
