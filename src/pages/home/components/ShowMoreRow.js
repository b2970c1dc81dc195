import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { CardItem } from '../../../components/CardItem';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * The last row of a group of search results that has more matches.
 * @param {{ count: number, onPress: () => void }} props
 */
export function ShowMoreRow({ count, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <CardItem isFirst={false} isLast>
      <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
        <AppText variant="label" color="primary">
          {t('home.search.showMore', { count })}
        </AppText>
        <Icon name="chevron-down" color="primary" />
      </Touchable>
    </CardItem>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
}));
