import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordListScaffold } from '../../components/records/RecordListScaffold';
import { ColorFilters } from './components/ColorFilters';
import { ColorRow, UsageCountsContext } from './components/ColorRow';
import { ReplaceColorSheet } from './components/ReplaceColorSheet';
import { StarterPaletteSheet } from './components/StarterPaletteSheet';
import { useColorList } from './hooks/useColorList';
import { useColorReplacement } from './hooks/useColorReplacement';
import { useUsageCounts } from './hooks/useUsageCounts';

export function ColorsScreen() {
  const { t } = useTranslation();
  const usageCounts = useUsageCounts();
  const list = useColorList(usageCounts);
  const replacement = useColorReplacement();
  const [isStarterPaletteOpen, setIsStarterPaletteOpen] = useState(false);

  return (
    <UsageCountsContext value={usageCounts}>
      <RecordListScaffold
        list={list}
        Row={ColorRow}
        filters={<ColorFilters list={list} />}
        filterHelpTopic="colors.filter"
        emptyStateAction={{
          icon: 'palette-swatch-outline',
          label: t('colors.starterPalette.offer'),
          onPress: () => setIsStarterPaletteOpen(true),
        }}
        getInUseAction={(color) =>
          usageCounts.has(color.id) ? replacement.getAction(color) : undefined
        }
      />
      <ReplaceColorSheet replacement={replacement} />
      <StarterPaletteSheet
        visible={isStarterPaletteOpen}
        onDismiss={() => setIsStarterPaletteOpen(false)}
      />
    </UsageCountsContext>
  );
}
