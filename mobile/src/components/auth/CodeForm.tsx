import { verifyCodeSchema } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { Button, Card, ErrorNotice, Input, Notice, Text } from '../ui';

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session, accountActions } = useServices();
  const [isResent, setIsResent] = useState(false);
  const form = useForm(verifyCodeSchema, () => ({ email, code: '' }));

  const verification = useAction(async () => {
    setIsResent(false);
    await form.submitValues(async (request) => {
      await accountActions.signIn(await session.anonymousApi.verifyCode(request));
    });
  });

  const resend = useAction(async () => {
    setIsResent(false);
    await session.anonymousApi.requestCode(email);
    form.changeValues({ code: '' });
    setIsResent(true);
  });

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('auth.code.title')}
      </Text>
      <Text color="secondaryText">{t('auth.code.message', { email })}</Text>
      <Input
        label={t('auth.code.label')}
        value={form.values.code}
        onChangeText={(code) => form.changeValues({ code })}
        error={form.fieldErrors.code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => verification.execute()}
      />
      {isResent ? (
        <Notice tone="primary" message={t('auth.code.resent')} />
      ) : (
        <ErrorNotice error={verification.error} />
      )}
      <Button
        label={t('auth.code.verify')}
        isBusy={verification.isPending}
        onPress={verification.execute}
      />
      <ErrorNotice error={resend.error} />
      <Button
        label={t('auth.code.resend')}
        variant="outline"
        isBusy={resend.isPending}
        onPress={resend.execute}
      />
      <Button label={t('auth.code.back')} variant="text" onPress={onBack} />
    </Card>
  );
}
