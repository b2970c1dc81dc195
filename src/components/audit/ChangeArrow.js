import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';

/**
 * The arrow between an old and a new value. Screen readers say "changed to".
 * @param {{ size: number, style?: object }} props
 */
export function ChangeArrow({ size, style }) {
  const { t } = useTranslation();

  return (
    <View role="img" aria-label={t('audit.changedTo')} style={style}>
      <Icon name="arrow-right" size={size} color="outline" />
    </View>
  );
}
