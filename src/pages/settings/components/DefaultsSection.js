import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorChip } from '../../../components/ColorChip';
import { ReferencePicker } from '../../../components/records/ReferencePicker';
import { SettingRow } from '../../../components/SettingRow';
import { ENTITY_DEFINITIONS } from '../../../entities';
import { getFieldLabel } from '../../../entities/labels';
import { useRecord, useSettings } from '../../../hooks/useRecords';
import { useMembership } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { getDefaultValue } from '../../../services/suggestValues';
import { useSaveSetting } from '../hooks/useSaveSetting';
import { SettingsSection } from './SettingsSection';

const FIELDS_WITH_DEFAULTS = ENTITY_DEFINITIONS.flatMap((definition) =>
  definition.fields
    .filter((field) => field.kind === 'reference' && field.defaultSetting)
    .map((field) => ({ definition, field })),
);

/** Returns an unnamed record with every default applied, for the color picker's preview. */
function createPreviewRecord(client, { entityType, fields }) {
  const entries = fields.map((field) => [field.name, getDefaultValue(client, field)]);
  return { entityType, active: true, ...Object.fromEntries(entries) };
}

export function DefaultsSection() {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.sections.defaults')}>
      {FIELDS_WITH_DEFAULTS.map(({ definition, field }) => (
        <DefaultRow key={field.defaultSetting} definition={definition} field={field} />
      ))}
    </SettingsSection>
  );
}

function DefaultRow({ definition, field: { defaultSetting, target } }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const { isAdmin } = useMembership();
  const value = useSettings()[defaultSetting];
  const record = useRecord(target, value);
  const saveSetting = useSaveSetting(defaultSetting);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const helpTopic = `settings.${defaultSetting}`;
  const valueProps = record?.hex
    ? { trailing: <ColorChip name={record.name} hex={record.hex} /> }
    : { value: record?.name ?? t('common.notSet') };

  return (
    <>
      <SettingRow
        {...valueProps}
        label={t(`settings.defaults.${defaultSetting}`)}
        description={record?.active === false ? t('settings.defaults.inactive') : undefined}
        locked={!isAdmin}
        helpTopic={helpTopic}
        onPress={() => setIsPickerOpen(true)}
      />
      <ReferencePicker
        visible={isPickerOpen}
        entityType={target}
        title={getFieldLabel('settings', defaultSetting, t)}
        helpTopic={helpTopic}
        value={value}
        draftRecord={createPreviewRecord(client, definition)}
        onSelect={saveSetting}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </>
  );
}
