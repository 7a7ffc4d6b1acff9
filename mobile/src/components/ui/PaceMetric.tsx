import { formatPace } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric, type MetricProps } from './Metric';

interface PaceMetricProps extends Omit<MetricProps, 'value' | 'unit'> {
  paceSecPerKm: number | null;
}

export function PaceMetric({ paceSecPerKm, ...props }: PaceMetricProps): ReactNode {
  const { t } = useTranslation();
  return <Metric value={formatPace(paceSecPerKm)} unit={t('common.paceUnit')} {...props} />;
}
