import type { ReactNode } from 'react';

import { StartLayout } from './StartLayout';
import { StartPanel } from './StartPanel';
import { useRace } from '../../hooks/useRace';
import { QueryView } from '../layout';

/** A cached race needs no connection, so a failed reload is not shown. */
export function RaceStartPanel({ raceId }: { raceId: string }): ReactNode {
  const query = useRace(raceId);
  if (query.data) return <StartPanel race={query.data} />;
  return (
    <StartLayout>
      <QueryView query={query}>{() => null}</QueryView>
    </StartLayout>
  );
}
