import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ColorDot } from '../../../components/ColorDot';
import { RecordField } from '../../../components/records/RecordField';
import { getFieldLabel } from '../../../entities/labels';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** Fits the dot, the widest hex and the help button. With less room the two fields stack. */
const MIN_FIELD_WIDTH = 166;

/**
 * The name and hex fields. `HexNotice` shows the hex field's error.
 * @param {object} props
 * @param {import('../hooks/useColorForm').ColorForm} props.form
 * @param {import('../hooks/useColorInput').ColorInput} props.input
 */
export function ColorFields({ form, input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

  return (
    <View style={styles.fields}>
      <RecordField
        form={form}
        name="name"
        label={getFieldLabel('color', 'name', t)}
        style={fieldStyle}
      />
      <RecordField
        form={form}
        name="hex"
        label={getFieldLabel('color', 'hex', t)}
        error={undefined}
        invalid={input.isErrorShown}
        leading={!input.isErrorShown && <ColorDot hex={input.hex} />}
        onChange={input.changeText}
        onBlur={input.finishTyping}
        style={fieldStyle}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
}));
