import type { Race } from '@chipless/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { DraftPreview } from './DraftPreview';
import { RaceForm } from './RaceForm';
import { useRace } from '../../hooks/useRace';
import { useAccount } from '../../hooks/useSession';
import { draftFormSchema } from '../../services/organizer/raceForm';
import { QueryView } from '../layout';

/** Switches between the preview and the details of a draft, and leaves when it is no longer one. */
export function DraftEditor({ raceId }: { raceId: string }): ReactNode {
  const navigation = useNavigation();
  const { api } = useAccount();
  const query = useRace(raceId);
  const [step, setStep] = useState<'preview' | 'details' | 'deleted'>('preview');
  const isDeleted = step === 'deleted';
  const isPublished = query.data !== undefined && query.data.status !== 'draft';

  // This runs after the steps have unmounted, so they do not ask about unsaved changes.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
    if (isPublished) navigation.dispatch(StackActions.replace('ManageRace', { raceId }));
  }, [isDeleted, isPublished, navigation, raceId]);
  if (isDeleted || isPublished) return null;

  function showRace(race: Race): void {
    query.updateData(() => race);
    setStep('preview');
  }

  return (
    <QueryView query={query}>
      {(draft) =>
        step === 'details' ? (
          <RaceForm
            draft={draft}
            schema={draftFormSchema}
            onSubmit={(request) => api.updateRace(raceId, request).then(showRace)}
            onCancel={() => setStep('preview')}
          />
        ) : (
          <DraftPreview
            draft={draft}
            onChange={showRace}
            onEditDetails={() => setStep('details')}
            onDeleted={() => setStep('deleted')}
          />
        )
      }
    </QueryView>
  );
}
