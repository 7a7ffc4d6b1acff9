import type { Challenge } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChallengeCard } from '../../components/challenge/ChallengeCard';
import { JoinButton } from '../../components/challenge/JoinButton';
import { ListScreen, QueryView } from '../../components/layout';
import { Button, EmptyState, Text } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { createChallengesQuery } from '../../services/challenges/createChallengesQuery';
import { space } from '../../theme';

export function ChallengesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const { user } = useAccount();
  const query = useQuery(useMemo(() => createChallengesQuery(device), [device]));

  function replaceChallenge(joined: Challenge): void {
    query.updateData((challenges) =>
      challenges.map((challenge) => (challenge.id === joined.id ? joined : challenge)),
    );
  }

  return (
    <QueryView query={query}>
      {(challenges) => (
        <ListScreen
          data={challenges}
          onRefresh={query.reload}
          renderItem={({ item }) => (
            <ChallengeCard
              challenge={item}
              joinButton={<JoinButton challengeId={item.id} onJoined={replaceChallenge} />}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <Text color="secondaryText">{t('challenges.explanation')}</Text>
              {user.roles.includes('organizer') && (
                <Button
                  label={t('challenges.create')}
                  variant="outline"
                  icon="add"
                  onPress={() => navigation.navigate('CreateChallenge')}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="trophy-outline"
              title={t('challenges.emptyTitle')}
              message={t('challenges.emptyMessage')}
              action={{ label: t('common.refresh'), onPress: query.reload }}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
