import { addCalendarDays, type Challenge, getLocalDate } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/form/DateField';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { ScrollScreen } from '../../components/layout';
import { Button, EmptyState, ErrorNotice, Input } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { challengeFormSchema } from '../../services/organizer/challengeForm';

const DEFAULT_DAY_COUNT = 30;

export function CreateChallengeScreen({ navigation }: ScreenProps<'CreateChallenge'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { device } = useServices();
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const form = useForm(challengeFormSchema, () => {
    const from = getLocalDate(Date.now(), device.getTimeZone());
    return { name: '', targetKm: '', from, to: addCalendarDays(from, DEFAULT_DAY_COUNT - 1) };
  });
  const submission = useAction(() =>
    form.submitValues((request) => api.createChallenge(request).then(setChallenge)),
  );

  if (challenge) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('organizer.challenge.createdTitle')}
        message={t('organizer.challenge.createdMessage', { name: challenge.name })}
        action={{
          label: t('organizer.challenge.showChallenges'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Challenges' }),
        }}
      />
    );
  }
  return (
    <ScrollScreen>
      <Input
        label={t('organizer.challenge.name')}
        autoCapitalize="words"
        value={form.values.name}
        onChangeText={(name) => form.changeValues({ name })}
        error={form.fieldErrors.name}
      />
      <Input
        label={t('organizer.challenge.target')}
        inputMode="decimal"
        value={form.values.targetKm}
        onChangeText={(targetKm) => form.changeValues({ targetKm })}
        error={form.fieldErrors.targetKm}
      />
      <DateField
        label={t('organizer.challenge.from')}
        value={form.values.from}
        onChange={(from) => form.changeValues({ from })}
        error={form.fieldErrors.from}
      />
      <DateField
        label={t('organizer.challenge.to')}
        hint={t('organizer.challenge.hint')}
        value={form.values.to}
        onChange={(to) => form.changeValues({ to })}
        error={form.fieldErrors.to}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t('organizer.challenge.submit')}
        isBusy={submission.isPending}
        onPress={submission.execute}
      />
      <UnsavedChangesGuard hasChanges={form.hasChanges} />
    </ScrollScreen>
  );
}
