import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeForm } from '../../components/auth/CodeForm';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { OpenRunBanner } from '../../components/home/OpenRunBanner';
import { HeaderlessScreen } from '../../components/layout';
import { Logo, Notice, Text } from '../../components/ui';
import { useSessionState } from '../../hooks/useSession';
import { space } from '../../theme';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, account } = useSessionState();
  const [email, setEmail] = useState(account?.user.email ?? '');
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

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
        {codeRecipient === null ? (
          <CredentialsForm email={email} onEmailChange={setEmail} onCodeSent={setCodeRecipient} />
        ) : (
          <CodeForm email={codeRecipient} onBack={() => setCodeRecipient(null)} />
        )}
      </View>
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.xxl },
  brand: { alignItems: 'center', gap: space.sm },
});
