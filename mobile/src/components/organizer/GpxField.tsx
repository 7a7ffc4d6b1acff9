import { MAX_GPX_BYTES } from '@chipless/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { FileTooLargeError, type GpxFile, readGpxFile } from '../../services/organizer/readGpxFile';
import { PickerButton } from '../form/PickerButton';
import { Field } from '../ui';

const MAX_GPX_MEGABYTES = MAX_GPX_BYTES / 1024 ** 2;

interface GpxFieldProps {
  fileName?: string;
  hint: string;
  error?: string;
  onChange: (file: GpxFile) => void;
}

function getReadErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof FileTooLargeError
    ? t('organizer.form.gpxTooLarge', { name: error.fileName, limit: MAX_GPX_MEGABYTES })
    : t('organizer.form.gpxUnreadable');
}

export function GpxField({ fileName, hint, error, onChange }: GpxFieldProps): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices().device;
  const selection = useAction(async () => {
    const file = await filePicker.pickFile();
    if (file) onChange(await readGpxFile(file));
  });
  const errorMessage = selection.error ? getReadErrorMessage(selection.error, t) : error;
  const idleText = fileName ?? t('organizer.form.gpxPlaceholder');

  return (
    <Field label={t('organizer.form.gpx')} hint={hint} error={errorMessage}>
      <PickerButton
        label={t('organizer.form.gpx')}
        icon="document-attach-outline"
        text={selection.isPending ? t('organizer.form.gpxReading') : idleText}
        isPlaceholder={fileName === undefined}
        hasError={errorMessage !== undefined}
        onPress={selection.execute}
      />
    </Field>
  );
}
