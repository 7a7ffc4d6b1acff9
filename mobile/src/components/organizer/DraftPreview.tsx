import type { Checkpoint, Race } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckpointEditor } from './CheckpointEditor';
import { RaceHeading } from './RaceHeading';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useSession';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { ScrollScreen } from '../layout';
import { Button, ConfirmDialog, ErrorNotice, Notice, Text } from '../ui';

interface DraftPreviewProps {
  draft: Race;
  /** Receives the server's reply to a save or to Publish. */
  onChange: (race: Race) => void;
  onEditDetails: () => void;
  onDeleted: () => void;
}

export function DraftPreview({
  draft,
  onChange,
  onEditDetails,
  onDeleted,
}: DraftPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const [unsavedCheckpoints, setUnsavedCheckpoints] = useState<Checkpoint[] | null>(null);
  const [dialog, setDialog] = useState<'publish' | 'delete' | null>(null);
  const course = {
    line: draft.courseGeoJson.coordinates,
    lengthM: draft.courseLengthM,
    checkpoints: unsavedCheckpoints ?? draft.checkpoints,
  };

  async function saveCheckpoints(): Promise<void> {
    if (!unsavedCheckpoints) return;
    const distancesM = unsavedCheckpoints.map(({ distanceFromStartM }) => distanceFromStartM);
    onChange(await api.updateCheckpoints(draft.id, distancesM));
    // An edit made during the request stays unsaved.
    setUnsavedCheckpoints((latest) => (latest === unsavedCheckpoints ? null : latest));
  }

  const save = useAction(async (onSaved?: () => void) => {
    await saveCheckpoints();
    onSaved?.();
  });

  return (
    <ScrollScreen>
      <RaceHeading race={draft} />
      {draft.gpxTrackCount > 1 && (
        <Notice
          message={t('organizer.preview.firstTrackOnly', { trackCount: draft.gpxTrackCount })}
        />
      )}
      <CheckpointEditor course={course} onChange={setUnsavedCheckpoints} />
      <Button label={t('organizer.preview.publish')} onPress={() => setDialog('publish')} />
      <ErrorNotice error={save.error} />
      {unsavedCheckpoints ? (
        <Button
          label={t('organizer.preview.saveDraft')}
          variant="outline"
          isBusy={save.isPending}
          onPress={save.execute}
        />
      ) : (
        <Text variant="caption" color="secondaryText" align="center">
          {t('organizer.preview.saved')}
        </Text>
      )}
      <Button
        label={t('organizer.preview.editDetails')}
        variant="outline"
        onPress={() => save.execute(onEditDetails)}
      />
      <Button
        label={t('organizer.preview.deleteDraft')}
        variant="dangerText"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'publish' && (
        <ConfirmDialog
          title={t('organizer.preview.publishTitle')}
          message={t('organizer.preview.publishMessage')}
          confirmLabel={t('organizer.preview.publishConfirm')}
          confirmVariant="primary"
          onConfirm={async () => {
            await saveCheckpoints();
            onChange(await api.publishRace(draft.id));
          }}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('organizer.preview.deleteTitle')}
          message={t('organizer.preview.deleteMessage', { name: draft.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => api.deleteRace(draft.id).then(onDeleted)}
          onClose={() => setDialog(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={unsavedCheckpoints !== null} />
    </ScrollScreen>
  );
}
