import { join } from 'node:path';

import {
  formatDuration,
  formatKilometres,
  formatPace,
  type RaceStatus,
  type Ranking,
  type RankingEntry,
} from '@chipless/core';
import { Eta } from 'eta';

const RACE_STATUS_LABELS: Record<RaceStatus, string> = {
  draft: 'Draft',
  published: 'Upcoming',
  live: 'Live',
  closed: 'Results',
};

/** Eta escapes every `<%= %>` value. */
const eta = new Eta({ views: join(import.meta.dirname, 'views'), cache: true, rmWhitespace: true });

function getCheckpointLabel(order: number, finishOrder: number): string {
  if (order === 0) return 'Start';
  return order === finishOrder ? 'Finish' : `Checkpoint ${order}`;
}

function getProgressLabel(
  { status, lastCheckpointOrder }: RankingEntry,
  finishOrder: number,
): string {
  if (lastCheckpointOrder !== null) return getCheckpointLabel(lastCheckpointOrder, finishOrder);
  return status === 'registered' ? 'Not started' : 'No checkpoint';
}

export function renderLivePage(ranking: Ranking): string {
  const { status, startWindowFrom, timeZone } = ranking.race;
  return eta.render('live', {
    ...ranking,
    statusLabel: RACE_STATUS_LABELS[status],
    raceDate: new Date(startWindowFrom).toLocaleDateString('en-GB', {
      dateStyle: 'medium',
      timeZone,
    }),
    formatDuration,
    formatKilometres,
    formatPace,
    getCheckpointLabel,
    getProgressLabel,
  });
}

export function renderNotFoundPage(): string {
  return eta.render('notFound', {});
}
