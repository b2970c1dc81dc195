import { useTranslation } from 'react-i18next';

import { RadioField } from '../../../components/RadioField';
import { getFieldDefinition } from '../../../entities';
import { getOptionLabel } from '../../../entities/labels';

/**
 * The `mode` field of Workspace setup.
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function ModeOptions({ control }) {
  const { t } = useTranslation();
  const options = getFieldDefinition('settings', 'mode').options.map((mode) => ({
    value: mode,
    label: getOptionLabel('settings', 'mode', mode, t),
    description: t(`auth.setup.modes.${mode}`),
  }));

  return <RadioField control={control} name="mode" options={options} />;
}
