import type { Race } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { RaceFields } from './RaceFields';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { createDefaultValues, getDraftValues } from '../../services/organizer/raceForm';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { ScrollScreen } from '../layout';
import { Button, ErrorNotice, Notice } from '../ui';

interface RaceFormProps<Request> {
  /** The draft to edit. Without it, the form starts from the defaults of a new race. */
  draft?: Race;
  schema: ZodType<Request>;
  onSubmit: (request: Request) => Promise<void>;
  onCancel?: () => void;
}

export function RaceForm<Request>({
  draft,
  schema,
  onSubmit,
  onCancel,
}: RaceFormProps<Request>): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const form = useForm(schema, () =>
    draft ? getDraftValues(draft) : createDefaultValues(Date.now(), device.getTimeZone()),
  );
  const [submittedValues, setSubmittedValues] = useState(form.values);
  const submission = useAction(() => {
    setSubmittedValues(form.values);
    return form.submitValues(onSubmit);
  });

  return (
    <ScrollScreen>
      <RaceFields
        values={form.values}
        fieldErrors={form.fieldErrors}
        isDraft={draft !== undefined}
        onChange={form.changeValues}
      />
      {form.hasErrors && <Notice tone="error" message={t('organizer.form.invalid')} />}
      {form.values === submittedValues && <ErrorNotice error={submission.error} />}
      <Button
        label={draft ? t('organizer.form.save') : t('organizer.form.submit')}
        isBusy={submission.isPending}
        onPress={submission.execute}
      />
      {onCancel && (
        <Button
          label={form.hasChanges ? t('form.discard.confirm') : t('common.cancel')}
          variant={form.hasChanges ? 'dangerText' : 'text'}
          onPress={onCancel}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.hasChanges} />
    </ScrollScreen>
  );
}
