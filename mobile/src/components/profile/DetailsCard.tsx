import { type UpdateUserRequest, updateUserSchema } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BirthDateField } from './BirthDateField';
import { NameField } from './NameField';
import { RoleField } from './RoleField';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { Button, Card, ErrorNotice, Notice, Text } from '../ui';

export function DetailsCard(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { user } = useAccount();
  // The form holds only the edited fields, so the others follow the account.
  const form = useForm(updateUserSchema, (): UpdateUserRequest => ({}));
  const [hasSaved, setHasSaved] = useState(false);
  const values = { ...user, ...form.values };

  const save = useAction(() =>
    form.submitValues(async (request) => {
      await session.updateUser(request);
      form.resetValues(form.values);
      setHasSaved(true);
    }),
  );

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('profile.details.title')}
      </Text>
      <NameField
        value={values.displayName ?? ''}
        onChange={(displayName) => form.changeValues({ displayName })}
        onSubmit={save.execute}
        error={form.fieldErrors.displayName}
      />
      <BirthDateField
        value={values.birthDate}
        onChange={(birthDate) => form.changeValues({ birthDate })}
        error={form.fieldErrors.birthDate}
      />
      <RoleField value={values.roles} onChange={(roles) => form.changeValues({ roles })} />
      <ErrorNotice error={save.error} />
      {form.hasChanges && (
        <Button label={t('common.save')} isBusy={save.isPending} onPress={save.execute} />
      )}
      {!form.hasChanges && hasSaved && (
        <Notice tone="primary" message={t('profile.details.saved')} />
      )}
    </Card>
  );
}
