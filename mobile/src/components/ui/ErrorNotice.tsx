import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { getErrorMessage } from '../../i18n/getErrorMessage';

/** Shows why an action failed, and nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? <Notice tone="error" message={getErrorMessage(error, t)} /> : null;
}
