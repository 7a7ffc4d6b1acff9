import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletItem } from '../ui';

const STATEMENTS = [
  { key: 'purpose', icon: 'navigate-outline' },
  { key: 'scope', icon: 'stopwatch-outline' },
  { key: 'retention', icon: 'lock-closed-outline' },
  { key: 'control', icon: 'options-outline' },
] as const;

/** What the user agrees to by giving location consent. */
export function ConsentExplanation(): ReactNode {
  const { t } = useTranslation();
  return STATEMENTS.map(({ key, icon }) => (
    <BulletItem key={key} icon={icon} text={t(`profile.consent.explanation.${key}`)} />
  ));
}
