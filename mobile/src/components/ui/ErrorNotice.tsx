import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface ErrorNoticeProps {
  error: unknown;
  onRetry?: () => void;
}

/** Shows why an action failed, and nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <Notice
      tone="error"
      message={getErrorMessage(error, t)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
