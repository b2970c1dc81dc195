import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { HistoryDownloadNotice } from '../../../components/audit/HistoryDownloadNotice';
import { PRELOAD_SCREEN_COUNT } from '../../../hooks/usePagedList';
import { UNFILTERED_SELECTION } from '../../../services/audit/auditSelection';
import { useAuditStyles } from '../styles/AuditStyles';
import { EntryDayList } from './EntryDayList';
import { HiddenEntriesNote } from './HiddenEntriesNote';
import { TrailFooter } from './TrailFooter';
import { TrailPlaceholder } from './TrailPlaceholder';

/**
 * @param {object} props
 * @param {ReturnType<typeof import('../hooks/useAuditFeed').useAuditFeed>} props.trail
 * @param {import('../hooks/useAuditSelection').AuditSelectionState} props.selectionState
 */
export function TrailList({ trail, selectionState: { filter, isHistoryWindow, updateSelection } }) {
  const { entries, status, feed } = trail;
  const styles = useAuditStyles();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [feed]);

  return (
    <EntryDayList
      ref={listRef}
      entries={entries}
      onEndReached={() => feed.loadMore()}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
      ListHeaderComponentStyle={styles.trailHeader}
      ListHeaderComponent={
        <>
          <HistoryDownloadNotice style={styles.stacked} />
          {isHistoryWindow && (
            <HiddenEntriesNote
              from={filter.from}
              onShowAll={() => updateSelection({ period: UNFILTERED_SELECTION.period })}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          <TrailPlaceholder trail={trail} onClear={() => updateSelection(UNFILTERED_SELECTION)} />
        </View>
      }
      ListFooterComponent={
        entries.length > 0 || status === 'loading' ? <TrailFooter trail={trail} /> : null
      }
    />
  );
}
