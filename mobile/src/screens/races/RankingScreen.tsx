import type { ReactNode } from 'react';

import { RankingList } from '../../components/ranking/RankingList';
import { useRanking } from '../../hooks/useRanking';
import type { ScreenProps } from '../../navigation/types';

export function RankingScreen({ route }: ScreenProps<'Ranking'>): ReactNode {
  const { slug, ownBib } = route.params;
  return <RankingList query={useRanking(slug)} ownBib={ownBib} />;
}
