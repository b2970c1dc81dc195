import { isValidElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { sizes } from '../styles/tokens';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { IconButton } from './IconButton';
import { ModalTitle } from './ModalTitle';

/** The handle and title row of a `BottomSheet`, which documents the props. */
export function SheetHeader({
  title,
  subtitle,
  overline,
  leading,
  helpTopic,
  closeButton = true,
  onDismiss,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View style={styles.handle} />
      <View style={[styles.row, (closeButton || helpTopic) && styles.rowWithButtons]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.titles}>
          {Boolean(overline) && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={sizes.maxHeaderFontScale}
            >
              {overline}
            </AppText>
          )}
          <ModalTitle title={title} />
          {isValidElement(subtitle)
            ? subtitle
            : Boolean(subtitle) && (
                <AppText color="textSecondary" maxFontSizeMultiplier={sizes.maxHeaderFontScale}>
                  {subtitle}
                </AppText>
              )}
        </View>
        {helpTopic && <HelpButton topic={helpTopic} />}
        {closeButton && (
          <IconButton icon="close" label={t('common.close')} onPress={() => onDismiss()} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.fieldBorder,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  rowWithButtons: { paddingRight: spacing.sm },
  leading: { marginRight: spacing.md },
  titles: { flex: 1 },
}));
