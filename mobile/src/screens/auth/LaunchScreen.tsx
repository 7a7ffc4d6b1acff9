import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, Spinner } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme';

/** Shown until the stored session has been read. */
export function LaunchScreen({ isUnavailable }: { isUnavailable: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { session } = useServices();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      {isUnavailable ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('navigation.unavailableTitle')}
          message={t('navigation.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: session.restoreSession }}
        />
      ) : (
        <Spinner />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
