import {
  createRegistrationSchema,
  type CreateRegistrationRequest,
  sexSchema,
} from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useSession';
import { useValidation } from '../../hooks/useValidation';
import { BirthDateField } from '../profile/BirthDateField';
import { Button, Card, ChoiceGroup, ErrorNotice, Notice, Text } from '../ui';

interface RegistrationFormProps {
  onSubmit: (request: CreateRegistrationRequest) => Promise<void>;
}

export function RegistrationForm({ onSubmit }: RegistrationFormProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [birthDate, setBirthDate] = useState(user.birthDate);
  const [sex, setSex] = useState(user.sex ?? undefined);
  const { fieldErrors, validateInput } = useValidation(createRegistrationSchema);

  const submission = useAction(async () => {
    const request = validateInput({ birthDate, sex });
    if (request) await onSubmit(request);
  });

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('races.registration.title')}
      </Text>
      <BirthDateField
        value={birthDate}
        onChange={setBirthDate}
        hint={t('races.registration.birthDateHint')}
        error={fieldErrors.birthDate}
      />
      <ChoiceGroup
        label={t('races.registration.sex')}
        choices={sexSchema.options.map((value) => ({
          value,
          label: t(`races.registration.sexes.${value}`),
        }))}
        value={sex}
        onChange={setSex}
        error={fieldErrors.sex}
      />
      <Notice icon="eye-outline" message={t('races.registration.publicNotice')} />
      <ErrorNotice error={submission.error} />
      <Button
        label={t('races.registration.register')}
        isBusy={submission.isPending}
        onPress={submission.execute}
      />
    </Card>
  );
}
