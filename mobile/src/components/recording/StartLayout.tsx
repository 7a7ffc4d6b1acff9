import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RunLayout } from './RunLayout';
import { Text } from '../ui';

interface StartLayoutProps {
  title?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function StartLayout({ title, footer, children }: StartLayoutProps): ReactNode {
  const { t } = useTranslation();
  const header = title !== undefined && (
    <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
      {title}
    </Text>
  );
  return (
    <RunLayout
      closeButton={{ icon: 'close', label: t('common.close') }}
      header={header}
      footer={footer}
    >
      {children}
    </RunLayout>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
