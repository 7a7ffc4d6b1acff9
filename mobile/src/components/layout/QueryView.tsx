import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import type { QueryResult } from '../../hooks/useQuery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { NetworkError } from '../../services/api/errors';
import { space } from '../../theme';
import { EmptyState, Notice, Spinner } from '../ui';

interface QueryViewProps<Data> {
  query: Pick<QueryResult<Data>, 'data' | 'error' | 'reload'>;
  children: (data: Data) => ReactNode;
}

/** The loading, error and offline states of a screen. Data stays visible when a reload fails. */
export function QueryView<Data>({
  query: { data, error, reload },
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  const staleRetry = useAction(reload);

  if (data === undefined) {
    if (!error) return <Spinner />;
    return (
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={isOffline ? t('common.errors.offlineTitle') : t('common.errors.loadTitle')}
        message={getErrorMessage(error, t)}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  return (
    <>
      {error !== null && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={isOffline ? t('common.errors.staleOffline') : t('common.errors.stale')}
            action={{
              label: staleRetry.isPending ? t('common.loading') : t('common.retry'),
              onPress: staleRetry.execute,
            }}
          />
        </View>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
