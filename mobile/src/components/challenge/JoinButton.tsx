import type { Challenge } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useSession';
import { Button, ErrorNotice } from '../ui';

interface JoinButtonProps {
  challengeId: string;
  onJoined: (challenge: Challenge) => void;
}

export function JoinButton({ challengeId, onJoined }: JoinButtonProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const join = useAction(async () => onJoined(await api.joinChallenge(challengeId)));
  return (
    <>
      <ErrorNotice error={join.error} />
      <Button label={t('challenges.join')} isBusy={join.isPending} onPress={join.execute} />
    </>
  );
}
