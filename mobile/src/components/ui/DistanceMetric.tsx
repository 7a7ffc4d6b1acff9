import { formatKilometres } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric, type MetricProps } from './Metric';

interface DistanceMetricProps extends Omit<MetricProps, 'value' | 'unit'> {
  distanceM: number;
}

export function DistanceMetric({ distanceM, ...props }: DistanceMetricProps): ReactNode {
  const { t } = useTranslation();
  return <Metric value={formatKilometres(distanceM)} unit={t('common.kmUnit')} {...props} />;
}
