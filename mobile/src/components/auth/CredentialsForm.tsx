import { loginSchema, requestCodeSchema } from '@chipless/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useValidation } from '../../hooks/useValidation';
import { Button, Card, ErrorNotice, Input, Text } from '../ui';

type SignInMethod = 'password' | 'code';

interface CredentialsFormProps {
  email: string;
  onEmailChange: (email: string) => void;
  /** Receives the normalized address. */
  onCodeSent: (email: string) => void;
}

export function CredentialsForm({
  email,
  onEmailChange,
  onCodeSent,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const { session, accountActions } = useServices();
  const [password, setPassword] = useState('');
  const [method, setMethod] = useState<SignInMethod>('password');
  const passwordInputRef = useRef<TextInput>(null);
  const loginValidation = useValidation(loginSchema);
  const codeValidation = useValidation(requestCodeSchema);
  const { fieldErrors } = method === 'password' ? loginValidation : codeValidation;

  async function submitPassword(): Promise<void> {
    const request = loginValidation.validateInput({ email, password });
    if (request) await accountActions.signIn(await session.anonymousApi.verifyPassword(request));
  }

  async function requestCode(): Promise<void> {
    const request = codeValidation.validateInput({ email });
    if (!request) return;
    await session.anonymousApi.requestCode(request.email);
    onCodeSent(request.email);
  }

  const submission = useAction((selectedMethod: SignInMethod) => {
    setMethod(selectedMethod);
    return selectedMethod === 'password' ? submitPassword() : requestCode();
  });

  return (
    <Card>
      <Input
        label={t('auth.email')}
        value={email}
        onChangeText={onEmailChange}
        error={fieldErrors.email}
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
        value={password}
        onChangeText={setPassword}
        error={fieldErrors.password}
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
