import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SettingRow } from '../../../components/SettingRow';
import { getTopicTitle } from '../../../locales/i18n';
import { spacing } from '../../../styles/tokens';
import { TopicChip } from './TopicChip';
import { TopicExample } from './TopicExample';

/**
 * The sections of a help topic.
 * @param {{ topic: import('../topics/topics').Topic, onOpenTopic: (topicId: string) => void }} props
 */
export function TopicBody({ topic, onOpenTopic }) {
  const { t } = useTranslation();
  const { description, example, exampleRows, choices, rules, options, related } = topic;

  return (
    <View style={styles.body}>
      <Section title={t('help.sections.description')}>
        <AppText color="textSecondary" style={styles.description}>
          {description}
        </AppText>
      </Section>
      <Section title={t('help.sections.example')}>
        <TopicExample text={example} rows={exampleRows} />
      </Section>
      {choices.length > 0 && (
        <Section title={t('help.sections.choices')}>
          <Card outlined dividerInset={spacing.lg}>
            {choices.map((choice) => (
              <View key={choice.name} accessible style={styles.choice}>
                <AppText weight="medium">{choice.name}</AppText>
                <AppText variant="bodySmall" color="textSecondary">
                  {choice.description}
                </AppText>
              </View>
            ))}
          </Card>
        </Section>
      )}
      {rules.length > 0 && (
        <Section title={t('help.sections.rules')}>
          {rules.map((rule) => (
            <View key={rule} style={styles.rule}>
              <Icon name="check" size={18} color="success" style={styles.ruleIcon} />
              <AppText color="textSecondary" style={styles.ruleText}>
                {rule}
              </AppText>
            </View>
          ))}
        </Section>
      )}
      {options.length > 0 && (
        <Section title={t('help.sections.options')}>
          <Card outlined dividerInset={spacing.lg}>
            {options.map((id) => (
              <SettingRow
                key={id}
                label={getTopicTitle(id, t)}
                chevron
                onPress={() => onOpenTopic(id)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('help.sections.related')}>
        <View style={styles.chips}>
          {related.map((id) => (
            <TopicChip key={id} title={getTopicTitle(id, t)} onPress={() => onOpenTopic(id)} />
          ))}
        </View>
      </Section>
    </View>
  );
}

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xxl, paddingTop: spacing.md },
  section: { gap: spacing.sm },
  description: { marginTop: -spacing.xs },
  choice: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  rule: { flexDirection: 'row', gap: spacing.sm },
  ruleIcon: { marginTop: 1 },
  ruleText: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.sm },
});
