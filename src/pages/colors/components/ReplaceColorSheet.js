import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { ColorChip } from '../../../components/ColorChip';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { InUseSheet } from '../../../components/records/InUseSheet';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { ReplacementChoice } from './ReplacementChoice';
import { ReplacementResult } from './ReplacementResult';

/**
 * The steps of "Replace with…": the choice of a color, the progress and the result.
 * @param {object} props
 * @param {import('../hooks/useColorReplacement').ColorReplacement} props.replacement
 * @param {() => void} [props.onDeleted] Called after the user deletes the replaced color.
 */
export function ReplaceColorSheet({ replacement, onDeleted }) {
  const { t } = useTranslation();
  const { actions, inUseSheetProps } = useRecordActions();
  const { state, closeSheet } = replacement;

  const deleteSource = async () => {
    closeSheet();
    if (await actions.deleteRecord(state.source)) onDeleted?.();
  };

  return (
    <>
      <BottomSheet
        visible={state !== null}
        title={t('colors.replace.title', { name: state?.source.name })}
        helpTopic="colors.replace"
        closeButton={state?.step !== 'running'}
        scrollable={false}
        onDismiss={closeSheet}
      >
        {state && <ColorChange source={state.source} target={state.target} />}
        {state?.step === 'choosing' && <ReplacementChoice replacement={replacement} />}
        {state?.step === 'running' && <ReplacementProgress {...state.progress} />}
        {state?.step === 'finished' && (
          <ReplacementResult state={state} onDelete={deleteSource} onClose={closeSheet} />
        )}
      </BottomSheet>
      <InUseSheet {...inUseSheetProps} getAlternativeAction={replacement.getAction} />
    </>
  );
}

function ColorChange({ source, target }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card outlined style={styles.change}>
      <ColorColumn label={t('colors.replace.from')} color={source} />
      <Icon name="arrow-right" color="outline" />
      <ColorColumn label={t('colors.replace.to')} color={target} />
    </Card>
  );
}

function ColorColumn({ label, color }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible style={styles.column}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {color ? (
        <ColorChip name={color.name} hex={color.hex} />
      ) : (
        <AppText color="textSecondary" style={styles.noTarget}>
          {t('colors.replace.noTarget')}
        </AppText>
      )}
    </View>
  );
}

function ReplacementProgress({ processedCount, totalCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('colors.replace.running');

  return (
    <View style={styles.progress}>
      <AppText variant="rowTitle">{label}</AppText>
      <ProgressBar progress={processedCount / totalCount} label={label} />
      <AppText variant="bodySmall" color="textSecondary" tabular>
        {t('colors.replace.progress', { processedCount, totalCount })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  noTarget: { paddingVertical: 2 },
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
}));
