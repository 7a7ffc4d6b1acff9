import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePushMessage } from '../../hooks/usePushMessage';
import { radius, space } from '../../theme';
import { Notice } from '../ui';

export function PushBanner(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { message, dismissMessage } = usePushMessage();
  if (!message) return null;
  return (
    <View style={[styles.banner, { top: insets.top + space.sm }]}>
      <Notice
        icon="notifications-outline"
        title={message.title}
        message={message.body}
        action={{ label: t('common.close'), onPress: dismissMessage }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderRadius: radius.md,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
});
