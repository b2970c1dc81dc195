import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';

const HIT_SLOP = { top: 15, bottom: 15, left: 15 };

/**
 * An action on all rows of a section, shown in its header.
 * @param {{ label: string, onPress: () => void }} props
 */
export function SectionAction({ label, onPress }) {
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={onPress}>
      <AppText variant="bodySmall" weight="semibold" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}
