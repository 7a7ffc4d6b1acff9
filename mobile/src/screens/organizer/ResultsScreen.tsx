import type { ReactNode } from 'react';

import { QueryView } from '../../components/layout';
import { ResultsList } from '../../components/organizer/ResultsList';
import { useRace } from '../../hooks/useRace';
import type { ScreenProps } from '../../navigation/types';

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactNode {
  const query = useRace(route.params.raceId);
  const race = query.data;

  // Once the race has loaded, the ranking reports the state of the connection.
  if (!race?.publicSlug) return <QueryView query={query}>{() => null}</QueryView>;
  return (
    <ResultsList
      race={race}
      slug={race.publicSlug}
      onClosed={(closedRace) => query.updateData(() => closedRace)}
    />
  );
}
