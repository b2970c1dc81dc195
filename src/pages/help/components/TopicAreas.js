import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FormScrollView } from '../../../components/FormScrollView';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { useHelp } from '../../../hooks/useHelp';
import { sizes } from '../../../styles/tokens';
import { styles } from '../styles/HelpStyles';
import { GROUPS_BY_AREA } from '../topics/topicGroups';

/**
 * All topics by area, in groups that expand.
 * @param {{ topics: import('../hooks/useTopicCatalog').CatalogTopic[] }} props
 */
export function TopicAreas({ topics }) {
  const { t } = useTranslation();

  return (
    <FormScrollView contentContainerStyle={styles.areas}>
      {Object.entries(GROUPS_BY_AREA).map(([areaId, groups]) => (
        <Fragment key={areaId}>
          <SectionHeader title={t(`help.areas.${areaId}`)} />
          <Card dividerInset={sizes.rowDividerInset}>
            {groups.map((group) => (
              <TopicGroupRows
                key={group.id}
                group={group}
                topics={topics.filter((topic) => topic.group === group)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </FormScrollView>
  );
}

function TopicGroupRows({ group, topics }) {
  const { t } = useTranslation();
  const { openHelp } = useHelp();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={t(group.titleKey)}
        subtitle={t('help.topicCount', { count: topics.length })}
        leading={<IconCircle icon={group.icon} tint={group.tint} />}
        trailingIcon={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="outline"
            style={styles.groupChevron}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        topics.map((topic) => (
          <Fragment key={topic.id}>
            <Divider inset={sizes.rowDividerInset} />
            <View style={styles.topicRow}>
              <SettingRow label={topic.title} chevron onPress={() => openHelp(topic.id)} />
            </View>
          </Fragment>
        ))}
    </>
  );
}
