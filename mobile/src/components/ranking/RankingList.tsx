import type { Ranking, RankingEntry } from '@chipless/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankingEntryDetails } from './RankingEntryDetails';
import { RankingHeader } from './RankingHeader';
import { RankingRow } from './RankingRow';
import type { QueryResult } from '../../hooks/useQuery';
import { useColors } from '../../theme';
import { ListScreen, QueryView } from '../layout';
import { EmptyState } from '../ui';

interface RankingListProps {
  query: QueryResult<Ranking>;
  ownBib?: number;
  /** Shown below the race's name and status. */
  header?: ReactNode;
  /** Shown in the expanded row. */
  renderEntryActions?: (entry: RankingEntry) => ReactNode;
}

/** The body of a ranking screen. One row at a time expands to its pace, paused time and splits. */
export function RankingList({
  query,
  ownBib,
  header,
  renderEntryActions,
}: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [expandedBib, setExpandedBib] = useState<number | null>(null);

  function renderEntry(entry: RankingEntry, finishOrder: number): ReactElement {
    const isOwn = entry.bib === ownBib;
    const isExpanded = entry.bib === expandedBib;
    return (
      <View
        style={[
          styles.entry,
          { borderColor: colors.border },
          isOwn && { backgroundColor: colors.primaryTint },
        ]}
      >
        <RankingRow
          entry={entry}
          finishOrder={finishOrder}
          isOwn={isOwn}
          isExpanded={isExpanded}
          onPress={() => setExpandedBib(isExpanded ? null : entry.bib)}
        />
        {isExpanded && (
          <RankingEntryDetails
            entry={entry}
            finishOrder={finishOrder}
            actions={renderEntryActions?.(entry)}
          />
        )}
      </View>
    );
  }

  return (
    <QueryView query={query}>
      {(ranking) => (
        <ListScreen
          data={ranking.entries}
          keyExtractor={({ bib }) => String(bib)}
          renderItem={({ item }) => renderEntry(item, ranking.race.finishOrder)}
          onRefresh={query.reload}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<RankingHeader ranking={ranking}>{header}</RankingHeader>}
          ListEmptyComponent={
            <EmptyState
              icon="people-outline"
              title={t('ranking.emptyTitle')}
              message={t('ranking.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingHorizontal: 0 },
  entry: { borderTopWidth: 1 },
});
