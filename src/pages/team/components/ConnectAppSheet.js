import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../api/generated/fieldLimits.json';
import { Card } from '../../../components/Card';
import { FormSheet } from '../../../components/FormSheet';
import { Notice } from '../../../components/Notice';
import { RadioField } from '../../../components/RadioField';
import { RequestField } from '../../../components/RequestField';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSettings } from '../../../hooks/useRecords';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { createAppToken } from '../../../services/team/appTokens';
import { useConfirmChange } from '../hooks/useTeamMutation';

const ACCESS_LEVELS = ['readOnly', 'readWrite'];

/** @param {{ visible: boolean, onDismiss: () => void, onCreated: (appToken: object) => void }} props */
export function ConnectAppSheet({ visible, onDismiss, onCreated }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const confirmChange = useConfirmChange();
  const isCentralized = useSettings()?.mode === 'centralized';

  const form = useRequestForm({
    defaultValues: { name: '', access: 'readOnly', canWriteRelated: false },
    messagesByErrorCode: { invalid_field: t('team.apps.reservedName') },
    async onSubmit(request) {
      onCreated(await createAppToken(client, request));
      confirmChange();
      form.reset();
    },
  });
  const { access, canWriteRelated } = useWatch({ control: form.control });
  const accessOptions = ACCESS_LEVELS.map((level) => ({
    value: level,
    label: t(`team.apps.accessLevels.${level}.name`),
    description: t(`team.apps.accessLevels.${level}.description`),
  }));

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('team.apps.connect')}
      form={form}
      submitLabel={t('team.apps.createToken')}
    >
      <RequestField
        control={form.control}
        name="name"
        label={t('team.apps.name')}
        hint={t('team.apps.nameHint')}
        helpTopic="team.appName"
        limits={fieldLimits.CreateAppTokenRequest.name}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View>
        <SectionHeader title={t('team.apps.access')} helpTopic="team.appAccess" />
        <RadioField outlined control={form.control} name="access" options={accessOptions} />
      </View>
      {access === 'readWrite' && isCentralized && (
        <Notice tone="warning" message={t('team.apps.centralizedNotice')} />
      )}
      <Card outlined>
        <SwitchRow
          label={t('team.apps.canWriteRelated')}
          helpTopic="team.appRelated"
          checked={canWriteRelated}
          onChange={(checked) => form.setValue('canWriteRelated', checked)}
        />
      </Card>
    </FormSheet>
  );
}
