import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionState } from '../../hooks/useSession';
import { space } from '../../theme';
import { HeaderlessScreen } from '../layout';
import { OpenRunBanner } from '../recording/OpenRunBanner';
import { Logo, Notice, Text } from '../ui';

export function SignInLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status } = useSessionState();

  return (
    <HeaderlessScreen>
      {status === 'expired' && (
        <>
          <OpenRunBanner />
          <Notice title={t('auth.expired.title')} message={t('auth.expired.message')} />
        </>
      )}
      <View style={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <Text color="secondaryText" align="center">
            {t('auth.tagline')}
          </Text>
        </View>
        {children}
      </View>
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.xxl },
  brand: { alignItems: 'center', gap: space.sm },
});
