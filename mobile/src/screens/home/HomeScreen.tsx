import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { MainActionCard } from '../../components/home/MainActionCard';
import { Shortcuts } from '../../components/home/Shortcuts';
import { SummarySections } from '../../components/home/SummarySections';
import { UploadBanners } from '../../components/home/UploadBanners';
import { HeaderlessScreen, QueryView } from '../../components/layout';
import { OrganizedRacesRow } from '../../components/organizer/OrganizedRacesRow';
import { OpenRunBanner } from '../../components/recording/OpenRunBanner';
import { ActionRow, Card, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useHomeSummary } from '../../hooks/useHomeSummary';
import { useOpenRunStatus } from '../../hooks/useOpenRunStatus';
import { useAccount } from '../../hooks/useSession';
import { space } from '../../theme';

/** Only the summary needs the server, so a run can start while it is loading or has failed. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const isRunOpen = useOpenRunStatus() !== null;
  const query = useHomeSummary();
  const refresh = useAction(query.reload);

  return (
    <HeaderlessScreen
      refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.execute} />}
    >
      <OpenRunBanner />
      <UploadBanners />
      <View accessible role="heading">
        <Text color="secondaryText">{t('home.greeting')}</Text>
        <Text variant="title" numberOfLines={2}>
          {user.displayName}
        </Text>
      </View>
      {!isRunOpen && <MainActionCard upcomingRaces={query.data?.upcomingRaces ?? []} />}
      <Shortcuts />
      <Card style={styles.links}>
        {user.roles.includes('organizer') && <OrganizedRacesRow />}
        <ActionRow
          icon="watch-outline"
          label={t('home.importWorkout')}
          description={t('home.importWorkoutDescription')}
          onPress={() => navigation.navigate('ImportWorkout')}
        />
      </Card>
      <View style={styles.query}>
        <QueryView query={query}>
          {(summary) => (
            <View style={styles.sections}>
              <SummarySections summary={summary} />
            </View>
          )}
        </QueryView>
      </View>
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: space.sm, gap: space.sm },
  // QueryView expects the full width of the screen.
  query: { flexGrow: 1, marginHorizontal: -space.lg },
  sections: { gap: space.md, paddingHorizontal: space.lg },
});
