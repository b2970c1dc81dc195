import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FieldMessage } from '../../../components/FieldMessage';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRecord, useSettings } from '../../../hooks/useRecords';
import { useMembership } from '../../../hooks/useSync';
import { DEFAULT_COLOR_SETTINGS } from '../../../services/colors/colorDefaults';
import { spacing } from '../../../styles/tokens';

const HELP_TOPICS = {
  defaultCustomerColorId: 'colors.customerDefault',
  defaultEmployeeColorId: 'colors.employeeDefault',
};

/**
 * The switches that make the color a default when it is saved.
 * @param {{ form: import('../hooks/useColorForm').ColorForm }} props
 */
export function DefaultForSection({ form }) {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  const isInactiveDefault =
    form.record?.active === false && DEFAULT_COLOR_SETTINGS.some(form.isDefault);

  return (
    <>
      <SectionHeader title={t('colors.defaultFor.title')} />
      <Card dividerInset={spacing.lg}>
        {DEFAULT_COLOR_SETTINGS.map((settingName) => (
          <DefaultRow key={settingName} form={form} settingName={settingName} locked={!isAdmin} />
        ))}
      </Card>
      {isInactiveDefault && <FieldMessage hint={t('colors.defaultFor.inactive')} />}
      {!isAdmin && <FieldMessage hint={t('colors.defaultFor.adminOnly')} />}
    </>
  );
}

function getConsequenceText({ isChecked, colorId, currentDefault }, t) {
  if (!currentDefault) return undefined;
  if (currentDefault.id === colorId) return isChecked ? undefined : t('colors.defaultFor.cleared');
  const { name } = currentDefault;
  return t(isChecked ? 'colors.defaultFor.replaces' : 'colors.defaultFor.current', { name });
}

function DefaultRow({ form, settingName, locked }) {
  const { t } = useTranslation();
  const currentDefault = useRecord('color', useSettings()[settingName]);
  const isChecked = form.isDefault(settingName);

  return (
    <SwitchRow
      label={t(`colors.defaultFor.${settingName}`)}
      value={getConsequenceText({ isChecked, colorId: form.recordId, currentDefault }, t)}
      helpTopic={HELP_TOPICS[settingName]}
      checked={isChecked}
      locked={locked}
      onChange={(isDefault) => form.setIsDefault(settingName, isDefault)}
    />
  );
}
