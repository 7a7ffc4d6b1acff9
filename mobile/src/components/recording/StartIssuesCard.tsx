import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentDialog } from './ConsentDialog';
import { useBatteryRestrictions } from '../../hooks/useBatteryRestrictions';
import { useIssueSettings } from '../../hooks/useIssueSettings';
import type { LocationIssue } from '../../services/device/location';
import { ActionRow, Card, ErrorNotice, Text } from '../ui';

interface StartIssuesCardProps {
  hasConsent: boolean;
  /** Known only after a tap on Start. */
  locationIssue: LocationIssue | null;
}

/** Red rows block Start and amber rows are advice. Renders nothing when there are none. */
export function StartIssuesCard({ hasConsent, locationIssue }: StartIssuesCardProps): ReactNode {
  const { t } = useTranslation();
  const restrictions = useBatteryRestrictions();
  const settings = useIssueSettings();
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  if (hasConsent && !locationIssue && restrictions.length === 0) return null;

  return (
    <Card>
      <Text variant="overline" color="secondaryText" role="heading">
        {t('run.issues.title')}
      </Text>
      {!hasConsent && (
        <ActionRow
          icon="shield-outline"
          color="errorText"
          label={t('run.issues.consentMissing.title')}
          description={t('run.issues.consentMissing.message')}
          onPress={() => setIsConsentOpen(true)}
        />
      )}
      {locationIssue && (
        <ActionRow
          icon="location-outline"
          color="errorText"
          label={t(`run.issues.${locationIssue}.title`)}
          description={t(`run.issues.${locationIssue}.message`)}
          onPress={() => settings.execute(locationIssue)}
        />
      )}
      {restrictions.map((restriction) => (
        <ActionRow
          key={restriction}
          icon="battery-half-outline"
          color="warningText"
          label={t(`run.issues.${restriction}.title`)}
          description={t(`run.issues.${restriction}.message`)}
          onPress={() => settings.execute(restriction)}
        />
      ))}
      <ErrorNotice error={settings.error} />
      {isConsentOpen && <ConsentDialog onClose={() => setIsConsentOpen(false)} />}
    </Card>
  );
}
