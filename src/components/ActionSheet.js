import { ScrollView } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { BottomSheet } from './BottomSheet';
import { HelpButton } from './HelpButton';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

/**
 * A menu. A tap calls `onDismiss` and then the action's `onPress`. Other props go to `BottomSheet`.
 * @param {object} props
 * @param {{ label: string, icon: string, description?: string, tone?: import('../styles/theme').Tone, helpTopic?: string, onPress: () => void }[]} props.actions
 */
export function ActionSheet({ actions, ...sheetProps }) {
  const styles = useStyles();

  const runAction = (action) => {
    sheetProps.onDismiss();
    action.onPress();
  };

  return (
    <BottomSheet scrollable={false} {...sheetProps}>
      <ScrollView alwaysBounceVertical={false}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            numberOfLines={3}
            leading={<IconCircle icon={action.icon} tone={action.tone} />}
            onPress={() => runAction(action)}
            control={
              action.helpTopic && <HelpButton topic={action.helpTopic} style={styles.help} />
            }
            style={[styles.row, action.helpTopic && styles.rowBeforeHelp]}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { minHeight: 56, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  rowBeforeHelp: { paddingRight: 0 },
  help: { marginRight: spacing.sm },
}));
