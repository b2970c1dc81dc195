import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/tokens';

export const styles = StyleSheet.create({
  areas: { paddingTop: 0 },
  groupChevron: { marginRight: -6 },
  topicRow: { paddingLeft: sizes.rowDividerInset - spacing.lg },
});
