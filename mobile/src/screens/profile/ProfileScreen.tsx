import type { ReactNode } from 'react';

import { ScrollScreen } from '../../components/layout';
import { OrganizedRacesRow } from '../../components/organizer/OrganizedRacesRow';
import { AccountCard } from '../../components/profile/AccountCard';
import { DetailsCard } from '../../components/profile/DetailsCard';
import { PrivacyCard } from '../../components/profile/PrivacyCard';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { Card } from '../../components/ui';
import { useAccount } from '../../hooks/useSession';

export function ProfileScreen(): ReactNode {
  const { user } = useAccount();
  return (
    <ScrollScreen>
      <ProfileHeader user={user} />
      <DetailsCard />
      {user.roles.includes('organizer') && (
        <Card>
          <OrganizedRacesRow />
        </Card>
      )}
      <PrivacyCard />
      <AccountCard />
    </ScrollScreen>
  );
}
