import { loginSchema, requestCodeSchema } from '@chipless/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { Button, Card, ErrorNotice, Input, Text } from '../ui';

const passwordFormSchema = loginSchema.pick({ password: true });

type SignInMethod = 'password' | 'code';

interface CredentialsFormProps {
  initialEmail: string;
  /** Receives the normalized address. */
  onCodeSent: (email: string) => void;
}

export function CredentialsForm({ initialEmail, onCodeSent }: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const { session, accountActions } = useServices();
  // Two forms, because a request for a code needs no password.
  const emailForm = useForm(requestCodeSchema, () => ({ email: initialEmail }));
  const passwordForm = useForm(passwordFormSchema, () => ({ password: '' }));
  const [method, setMethod] = useState<SignInMethod>('password');
  const passwordInputRef = useRef<TextInput>(null);

  async function submitPassword(): Promise<void> {
    const email = emailForm.validateValues()?.email;
    const password = passwordForm.validateValues()?.password;
    if (!email || !password) return;
    await accountActions.signIn(await session.anonymousApi.verifyPassword({ email, password }));
  }

  async function requestCode({ email }: { email: string }): Promise<void> {
    await session.anonymousApi.requestCode(email);
    onCodeSent(email);
  }

  const submission = useAction((selectedMethod: SignInMethod) => {
    setMethod(selectedMethod);
    return selectedMethod === 'password' ? submitPassword() : emailForm.submitValues(requestCode);
  });

  return (
    <Card>
      <Input
        label={t('auth.email')}
        value={emailForm.values.email}
        onChangeText={(email) => emailForm.changeValues({ email })}
        error={emailForm.fieldErrors.email}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <Input
        ref={passwordInputRef}
        label={t('auth.password')}
        value={passwordForm.values.password}
        onChangeText={(password) => passwordForm.changeValues({ password })}
        error={passwordForm.fieldErrors.password}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={() => submission.execute('password')}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t('auth.signIn')}
        isBusy={submission.isPending && method === 'password'}
        onPress={() => submission.execute('password')}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('auth.codePrompt')}
      </Text>
      <Button
        label={t('auth.requestCode')}
        variant="outline"
        icon="mail-outline"
        isBusy={submission.isPending && method === 'code'}
        onPress={() => submission.execute('code')}
      />
    </Card>
  );
}
