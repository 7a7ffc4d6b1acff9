import { type CreateRegistrationRequest, getRaceCourse } from '@chipless/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView, ScrollScreen } from '../../components/layout';
import { RouteMap } from '../../components/map/RouteMap';
import { BibFooter } from '../../components/race/BibFooter';
import { ParticipationNotice } from '../../components/race/ParticipationNotice';
import { RaceFacts } from '../../components/race/RaceFacts';
import { RaceStatusBadge } from '../../components/race/RaceStatusBadge';
import { RankingLinks } from '../../components/race/RankingLinks';
import { RegistrationPanel } from '../../components/race/RegistrationPanel';
import { OpenRunBanner } from '../../components/recording/OpenRunBanner';
import { Text } from '../../components/ui';
import { useRace } from '../../hooks/useRace';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

const MAP_HEIGHT = 200;

export function RaceDetailScreen({ route }: ScreenProps<'RaceDetail'>): ReactNode {
  const { raceId } = route.params;
  const { session } = useServices();
  const { api } = useAccount();
  const query = useRace(raceId);

  async function registerRunner(request: CreateRegistrationRequest): Promise<void> {
    try {
      const registration = await api.createRegistration(raceId, request);
      query.updateData((race) => ({ ...race, registration }));
      // The server copies `request` to the profile, which only prefills the next registration.
      session.refreshUser().catch(() => {});
    } finally {
      // Caches the course after a success, and shows a full or closed race after a refusal.
      void query.reload();
    }
  }

  return (
    <QueryView query={query}>
      {(race) => (
        <>
          <ScrollScreen>
            <OpenRunBanner />
            <View style={styles.heading}>
              <Text variant="title" role="heading" style={styles.name}>
                {race.name}
              </Text>
              <RaceStatusBadge status={race.status} />
            </View>
            {race.registration && <ParticipationNotice race={race} />}
            <RouteMap course={getRaceCourse(race)} height={MAP_HEIGHT} />
            <RaceFacts race={race} />
            {!race.registration && <RegistrationPanel race={race} onRegister={registerRunner} />}
            {race.publicSlug !== null && <RankingLinks race={race} slug={race.publicSlug} />}
          </ScrollScreen>
          <BibFooter race={race} />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, minWidth: 0 },
});
