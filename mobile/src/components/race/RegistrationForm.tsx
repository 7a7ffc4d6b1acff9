import {
  createRegistrationSchema,
  type CreateRegistrationRequest,
  sexSchema,
} from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useAccount } from '../../hooks/useSession';
import { BirthDateField } from '../profile/BirthDateField';
import { Button, Card, ChoiceGroup, ErrorNotice, Notice, Text } from '../ui';

interface RegistrationFormProps {
  onSubmit: (request: CreateRegistrationRequest) => Promise<void>;
}

export function RegistrationForm({ onSubmit }: RegistrationFormProps): ReactNode {
  const { t } = useTranslation();
  const { birthDate, sex } = useAccount().user;
  const { values, fieldErrors, changeValues, submitValues } = useForm(
    createRegistrationSchema,
    () => ({ birthDate, sex }),
  );
  const submission = useAction(() => submitValues(onSubmit));

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('races.registration.title')}
      </Text>
      <BirthDateField
        value={values.birthDate}
        onChange={(value) => changeValues({ birthDate: value })}
        hint={t('races.registration.birthDateHint')}
        error={fieldErrors.birthDate}
      />
      <ChoiceGroup
        label={t('races.registration.sex')}
        choices={sexSchema.options.map((value) => ({
          value,
          label: t(`common.sexes.${value}`),
        }))}
        value={values.sex ?? undefined}
        onChange={(value) => changeValues({ sex: value })}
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
