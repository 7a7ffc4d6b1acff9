import type { ReactNode } from 'react';

import { DraftEditor } from '../../components/organizer/DraftEditor';
import { RaceForm } from '../../components/organizer/RaceForm';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { newRaceFormSchema } from '../../services/organizer/raceForm';

/** The form creates a draft on the server, which the screen then opens like any other draft. */
export function CreateRaceScreen({ route, navigation }: ScreenProps<'CreateRace'>): ReactNode {
  const { api } = useAccount();
  const raceId = route.params?.raceId;
  if (raceId !== undefined) return <DraftEditor raceId={raceId} />;

  return (
    <RaceForm
      schema={newRaceFormSchema}
      onSubmit={async (request) => {
        const draft = await api.createRace(request);
        navigation.setParams({ raceId: draft.id });
      }}
    />
  );
}
