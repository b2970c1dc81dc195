import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ColorGrid } from '../../../components/colors/ColorGrid';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../hooks/useToast';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { saveRecords } from '../../../services/saveRecord';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { usePresets } from '../hooks/usePresets';

/**
 * Offers the presets as a workspace's first colors, and adds those that the user confirms.
 * @param {{ visible: boolean, onDismiss: () => void }} props
 */
export function StarterPaletteSheet({ visible, onDismiss }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      visible={visible}
      title={t('colors.starterPalette.title')}
      subtitle={t('colors.starterPalette.subtitle')}
      helpTopic="colors.starterPalette"
      scrollable={false}
      onDismiss={onDismiss}
    >
      <PresetChoice onAdded={onDismiss} />
    </BottomSheet>
  );
}

function PresetChoice({ onAdded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useWorkspaceClient();
  const showToast = useToast();
  const presets = usePresets();
  const [choicesById, setChoicesById] = useState({});
  const [status, setStatus] = useState('idle');
  const isChosen = (preset) => choicesById[preset.id] ?? Boolean(preset.isStarter);
  const drafts = presets
    .filter(isChosen)
    .map(({ name, hex }) => ({ entityType: 'color', values: { name, hex } }));

  const addColors = async () => {
    setStatus('saving');
    try {
      await saveRecords(client, drafts);
      showToast({ message: t('colors.starterPalette.added', { count: drafts.length }) });
      onAdded();
    } catch {
      setStatus('failed');
    }
  };

  return (
    <>
      <ColorGrid
        tiles={presets.map((preset) => ({
          id: preset.id,
          role: 'checkbox',
          label: preset.name,
          hex: preset.hex,
          isChecked: isChosen(preset),
          onPress: () => setChoicesById({ ...choicesById, [preset.id]: !isChosen(preset) }),
        }))}
      />
      {status === 'failed' && (
        <Notice tone="error" message={t('errors.storage_failed')} style={styles.footerItem} />
      )}
      <Button
        label={t('colors.starterPalette.add', { count: drafts.length })}
        disabled={drafts.length === 0}
        loading={status === 'saving'}
        onPress={addColors}
        style={styles.footerItem}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footerItem: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
}));
