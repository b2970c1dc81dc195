import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { RADIO_DIVIDER_INSET, RadioRow } from '../../../components/RadioRow';
import { getFieldDefinition } from '../../../entities';
import { getOptionLabel } from '../../../entities/labels';

/**
 * The `mode` field of Workspace setup.
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function ModeOptions({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'mode' }).field;

  return (
    <Card role="radiogroup" dividerInset={RADIO_DIVIDER_INSET}>
      {getFieldDefinition('settings', 'mode').options.map((mode) => (
        <RadioRow
          key={mode}
          label={getOptionLabel('settings', 'mode', mode, t)}
          description={t(`auth.setup.modes.${mode}`)}
          selected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </Card>
  );
}
