import { MAX_RACE_CAPACITY } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoriesField } from './CategoriesField';
import { GpxField } from './GpxField';
import type { FieldErrors } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { moveStartWindow, type RaceFormValues } from '../../services/organizer/raceForm';
import { DateTimeField } from '../form/DateTimeField';
import { Input } from '../ui';

interface RaceFieldsProps {
  values: RaceFormValues;
  fieldErrors: FieldErrors;
  /** A draft already has a course and checkpoints. */
  isDraft?: boolean;
  onChange: (changes: Partial<RaceFormValues>) => void;
}

export function RaceFields({ values, fieldErrors, isDraft, onChange }: RaceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const timeZone = useServices().device.getTimeZone().replaceAll('_', ' ');
  return (
    <>
      <Input
        label={t('organizer.form.name')}
        autoCapitalize="words"
        value={values.name}
        onChangeText={(name) => onChange({ name })}
        error={fieldErrors.name}
      />
      <DateTimeField
        label={t('organizer.form.opens')}
        value={values.startWindowFrom}
        onChange={(startWindowFrom) => onChange(moveStartWindow(values, startWindowFrom))}
        error={fieldErrors.startWindowFrom}
      />
      <DateTimeField
        label={t('organizer.form.closes')}
        hint={t('organizer.form.windowHint', { timeZone })}
        value={values.startWindowTo}
        onChange={(startWindowTo) => onChange({ startWindowTo })}
        error={fieldErrors.startWindowTo ?? fieldErrors.timeZone}
      />
      <GpxField
        hint={isDraft ? t('organizer.form.draftGpxHint') : t('organizer.form.gpxHint')}
        fileName={values.gpxFileName}
        onChange={({ name, text }) => onChange({ gpxFileName: name, gpx: text })}
        error={fieldErrors.gpx}
      />
      <Input
        label={t('organizer.form.spacing')}
        hint={isDraft ? t('organizer.form.regenerationHint') : undefined}
        inputMode="decimal"
        value={values.spacingKm}
        onChangeText={(spacingKm) => onChange({ spacingKm })}
        error={fieldErrors.spacingKm ?? fieldErrors.checkpointSpacingM}
      />
      <Input
        label={t('organizer.form.capacity')}
        hint={t('organizer.form.capacityHint', { limit: MAX_RACE_CAPACITY })}
        inputMode="numeric"
        value={values.capacity}
        onChangeText={(capacity) => onChange({ capacity })}
        error={fieldErrors.capacity}
      />
      <CategoriesField
        categories={values.categories}
        onChange={(categories) => onChange({ categories })}
      />
    </>
  );
}
