import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ContentColumn } from './ContentColumn';
import { FittedText } from './FittedText';
import { HelpButton } from './HelpButton';
import { IconButton } from './IconButton';

const NAVIGATION_ICONS = { back: 'arrow-left', close: 'close' };
/** A longer top-level title does not fit beside its accessory as a headline. */
const MAX_HEADLINE_LENGTH = 14;

/**
 * The gradient header of a screen.
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {'back' | 'close' | 'none'} [props.navigationIcon] With `none`, a short title is a headline.
 * @param {() => void} [props.onBack] Replaces `navigation.goBack`.
 * @param {{ icon: string, label: string, onPress: () => void }[]} [props.actions] Icon buttons.
 * @param {import('react').ReactNode} [props.accessory] Shown after the title, such as a badge.
 * @param {string} [props.helpTopic]
 * @param {object} [props.button] `Button` props of the trailing pill, such as Save.
 * @param {import('react').ReactNode} [props.search] A `SearchField`.
 * @param {import('react').ReactNode} [props.children] Custom content below the title row.
 */
export function AppHeader({
  title,
  subtitle,
  navigationIcon = 'back',
  onBack,
  actions = [],
  accessory,
  helpTopic,
  button,
  search,
  children,
}) {
  const { t } = useTranslation();
  const { colors, sizes } = useTheme();
  const { isSmallPhone } = useWindowLayout();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTopLevel = navigationIcon === 'none';
  const gradient = search
    ? {
        colors: [colors.headerStart, colors.headerEnd, colors.headerAccent],
        locations: [0, 0.6, 1],
      }
    : { colors: [colors.headerStart, colors.headerEnd], locations: [0, 1] };

  return (
    <LinearGradient {...gradient} style={[styles.header, { paddingTop: insets.top }]}>
      <ContentColumn>
        <View style={[styles.row, isSmallPhone && !button && styles.rowToEdge]}>
          {!isTopLevel && (
            <IconButton
              icon={NAVIGATION_ICONS[navigationIcon]}
              label={t(`common.${navigationIcon}`)}
              color="onHeader"
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
          <View style={[styles.titles, isTopLevel && styles.topLevelTitles]}>
            {Boolean(title) && <HeaderTitle title={title} isTopLevel={isTopLevel} />}
            {Boolean(subtitle) && (
              <AppText
                variant="caption"
                color="onHeaderSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={sizes.maxHeaderFontScale}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {accessory}
          {actions.map((action) => (
            <IconButton key={action.label} color="onHeader" size={22} {...action} />
          ))}
          {helpTopic && <HelpButton topic={helpTopic} variant="header" />}
          {button && <Button variant="header" compact style={styles.button} {...button} />}
        </View>
        {children && <View style={styles.content}>{children}</View>}
        {search && <View style={styles.search}>{search}</View>}
      </ContentColumn>
    </LinearGradient>
  );
}

function HeaderTitle({ title, isTopLevel }) {
  const { sizes } = useTheme();
  const styles = useStyles();
  const { isSmallPhone, isNarrow } = useWindowLayout();
  const isHeadline = isTopLevel && !isNarrow && title.length <= MAX_HEADLINE_LENGTH;

  return (
    <FittedText
      role="heading"
      variant={isHeadline ? 'headline' : 'title'}
      color="onHeader"
      numberOfLines={2}
      maxFontSizeMultiplier={sizes.maxHeaderFontScale}
      style={isSmallPhone && !isTopLevel && styles.smallTitle}
    >
      {title}
    </FittedText>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  // zIndex lets a banner that follows the header extend behind its rounded corners.
  header: {
    zIndex: 1,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  row: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingBottom: spacing.xs,
  },
  rowToEdge: { paddingRight: spacing.xs },
  titles: { flex: 1, paddingVertical: spacing.xs },
  smallTitle: { fontSize: 16, lineHeight: 21 },
  topLevelTitles: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  button: { maxWidth: '40%' },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
