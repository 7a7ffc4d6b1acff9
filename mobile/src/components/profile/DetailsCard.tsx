import { type UpdateUserRequest, updateUserSchema } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BirthDateField } from './BirthDateField';
import { NameField } from './NameField';
import { RoleField } from './RoleField';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { useValidation } from '../../hooks/useValidation';
import { Button, Card, ErrorNotice, Notice, Text } from '../ui';

export function DetailsCard(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { user } = useAccount();
  const [changes, setChanges] = useState<UpdateUserRequest | null>(null);
  const [hasSaved, setHasSaved] = useState(false);
  const { fieldErrors, validateInput } = useValidation(updateUserSchema);
  const values = { ...user, ...changes };

  const save = useAction(async () => {
    const request = changes && validateInput(changes);
    if (!request) return;
    await session.updateUser(request);
    // Edits made during the request remain unsaved changes.
    setChanges((latestChanges) => (latestChanges === changes ? null : latestChanges));
    setHasSaved(true);
  });

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('profile.details.title')}
      </Text>
      <NameField
        value={values.displayName ?? ''}
        onChange={(displayName) => setChanges({ ...changes, displayName })}
        onSubmit={save.execute}
        error={fieldErrors.displayName}
      />
      <BirthDateField
        value={values.birthDate}
        onChange={(birthDate) => setChanges({ ...changes, birthDate })}
        error={fieldErrors.birthDate}
      />
      <RoleField value={values.roles} onChange={(roles) => setChanges({ ...changes, roles })} />
      <ErrorNotice error={save.error} />
      {changes && (
        <Button label={t('common.save')} isBusy={save.isPending} onPress={save.execute} />
      )}
      {!changes && hasSaved && <Notice tone="primary" message={t('profile.details.saved')} />}
    </Card>
  );
}
