import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { useFormatContext } from '../../hooks/useFormatContext';
import { useHelp } from '../../hooks/useHelp';
import { getTopicTitle } from '../../locales/i18n';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { getTopicGroup } from './topics/topicGroups';
import { findTopicRoute } from './topics/topicRoutes';
import { getTopic } from './topics/topics';
import { TopicBody } from './components/TopicBody';

/**
 * Shows the topic opened through `useHelp`, and the topics reached from it.
 * @param {{ routes: import('../../navigation/routes').RouteDefinition[] }} props
 */
export function HelpSheet({ routes }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnHelpScreen = useRoute().name === 'Help';
  const context = useFormatContext();
  const { t } = context;
  const { openTopicId, closeHelp } = useHelp();
  const [linkedTopicIds, setLinkedTopicIds] = useState([]);

  const history = [openTopicId, ...linkedTopicIds];
  const topicId = history.at(-1);
  const previousTopicId = history.at(-2);
  const topic = topicId && getTopic(topicId, context);

  const closeSheet = () => {
    closeHelp();
    setLinkedTopicIds([]);
  };

  if (!topic) return <BottomSheet visible={false} onDismiss={closeSheet} />;

  const group = getTopicGroup(topicId);
  // Elsewhere the link would lead away from the form that the user is filling in.
  const route = isOnHelpScreen && findTopicRoute(topicId, routes, context);

  const openScreen = () => {
    closeSheet();
    navigation.navigate(route.name, route.params, { pop: route.name === 'Home' });
  };

  return (
    <BottomSheet
      visible
      title={topic.title}
      overline={t('help.overline', { group: t(group.titleKey) })}
      contentKey={topicId}
      leading={
        previousTopicId ? (
          <IconButton
            icon="arrow-left"
            color="textPrimary"
            label={t('help.backToTopic', { title: getTopicTitle(previousTopicId, t) })}
            onPress={() => setLinkedTopicIds(linkedTopicIds.slice(0, -1))}
            style={styles.backButton}
          />
        ) : (
          <IconCircle icon={group.icon} tint={group.tint} size={48} />
        )
      }
      footer={
        route && <Button label={t('help.goToScreen')} icon="arrow-right" onPress={openScreen} />
      }
      onDismiss={closeSheet}
    >
      <TopicBody topic={topic} onOpenTopic={(id) => setLinkedTopicIds([...linkedTopicIds, id])} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backButton: { borderWidth: 1, borderColor: colors.divider },
}));
