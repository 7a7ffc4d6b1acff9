import type { RunSummary } from '@chipless/core';
import type { TFunction } from 'i18next';

export function getRunTitle({ raceName, source }: RunSummary, t: TFunction): string {
  return raceName ?? t(`summary.title.${source}`);
}
