import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components/OptionSheet';
import { SettingRow } from '../../../components/SettingRow';
import { getFieldDefinition } from '../../../entities';
import { getFieldLabel, getOptionLabel } from '../../../entities/labels';
import { useSettings } from '../../../hooks/useRecords';
import { useMembership } from '../../../hooks/useSync';
import { useSaveSetting } from '../hooks/useSaveSetting';

/**
 * A setting with fixed options, and the sheet that changes it.
 * @param {object} props
 * @param {string} props.fieldName
 * @param {(value: string | number | null) => string} [props.describeOption]
 * @param {import('react').ComponentType} [props.Sheet] Replaces `OptionSheet`, and takes its props.
 */
export function OptionSettingRow({ fieldName, describeOption, Sheet = OptionSheet }) {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  const value = useSettings()[fieldName];
  const saveSetting = useSaveSetting(fieldName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = getFieldLabel('settings', fieldName, t);
  const helpTopic = `settings.${fieldName}`;
  const options = getFieldDefinition('settings', fieldName).options.map((option) => ({
    value: option,
    label: getOptionLabel('settings', fieldName, option, t),
    description: describeOption?.(option),
  }));

  return (
    <>
      <SettingRow
        label={label}
        value={getOptionLabel('settings', fieldName, value, t)}
        locked={!isAdmin}
        helpTopic={helpTopic}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={label}
        subtitle={t(`settings.${fieldName}.subtitle`)}
        helpTopic={helpTopic}
        options={options}
        value={value}
        onSelect={saveSetting}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </>
  );
}
