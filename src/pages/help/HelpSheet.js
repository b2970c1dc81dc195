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

/** Only Home and Help have a link. Elsewhere it would lead away from the user's work. */
function getFooterLink({ routeName, topicId, routes }, context) {
  const { t } = context;
  if (routeName === 'Home') {
    return {
      label: t('home.browseHelp'),
      icon: 'book-open-page-variant-outline',
      route: { name: 'Help' },
    };
  }
  const route = routeName === 'Help' && findTopicRoute(topicId, routes, context);
  return route ? { label: t('help.goToScreen'), icon: 'arrow-right', route } : null;
}

/**
 * Shows the topic opened through `useHelp`, and the topics reached from it.
 * @param {{ routes: import('../../navigation/routes').RouteDefinition[] }} props
 */
export function HelpSheet({ routes }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const routeName = useRoute().name;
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
  const link = getFooterLink({ routeName, topicId, routes }, context);

  const openScreen = (route) => {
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
        link && (
          <Button label={link.label} icon={link.icon} onPress={() => openScreen(link.route)} />
        )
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
