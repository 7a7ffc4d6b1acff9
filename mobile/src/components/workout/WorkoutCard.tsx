import { formatDate, formatTime } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workout } from '../../services/device/health';
import { getWorkoutTotals } from '../../services/workouts/workoutRules';
import { ActivityCard } from '../dashboard/ActivityCard';

interface WorkoutCardProps {
  workout: Workout;
  isImported: boolean;
  onPress: () => void;
}

export function WorkoutCard({ workout, isImported, onPress }: WorkoutCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityCard
      icon="watch-outline"
      title={formatDate(workout.startedAt)}
      subtitle={formatTime(workout.startedAt)}
      totals={{ ...getWorkoutTotals(workout), distanceM: workout.distanceM }}
      status={isImported ? { label: t('workouts.imported'), tone: 'primary' } : undefined}
      onPress={isImported ? undefined : onPress}
    />
  );
}
