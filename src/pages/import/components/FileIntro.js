import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HelpButton } from '../../../components/HelpButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { getEntityDefinition } from '../../../entities';
import { getEntityTitle, getFieldLabel } from '../../../entities/labels';
import { useCsvExport } from '../../../hooks/useCsvExport';
import { createRecordRows } from '../../../services/export/recordRows';
import { listMissingFieldNames } from '../../../services/import/importFields';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { TableIllustration } from './TableIllustration';

/**
 * Says what a file for `entityType` should hold, and offers an empty one.
 * @param {{ entityType: string }} props
 */
export function FileIntro({ entityType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tint, fields } = getEntityDefinition(entityType);
  const requiredNames = listMissingFieldNames({ entityType, columns: [] });
  const { startExport } = useCsvExport(getEntityTitle(entityType, t), (context) =>
    createRecordRows(entityType, [], context),
  );

  return (
    <>
      <View style={styles.hero}>
        <TableIllustration icon={icon} tint={tint} />
        <AppText role="heading" variant="headline" align="center" style={styles.title}>
          {t('import.file.title')}
        </AppText>
        <AppText variant="input" color="textSecondary" align="center" style={styles.message}>
          {t('import.file.message')}
        </AppText>
      </View>
      <SectionHeader title={t('import.file.fields')} helpTopic="import.file" />
      <Card dividerInset={0}>
        <View style={styles.tags}>
          {fields.map(({ name }) => {
            const label = getFieldLabel(entityType, name, t);
            return requiredNames.includes(name) ? (
              <Tag key={name} tone="primary" label={t('records.editor.requiredLabel', { label })} />
            ) : (
              <Tag key={name} label={label} />
            );
          })}
        </View>
        <ListRow
          leading={<IconCircle icon="file-table-outline" />}
          title={t('import.file.template')}
          subtitle={t('import.file.templateDescription')}
          numberOfLines={2}
          control={<HelpButton topic="import.template" />}
          onPress={startExport}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.xxl },
  message: { maxWidth: 326, marginTop: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: spacing.lg },
}));
