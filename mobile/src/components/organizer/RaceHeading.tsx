import { formatStartWindow, type RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui';

export function RaceHeading({ race }: { race: RaceSummary }): ReactNode {
  return (
    <View>
      <Text variant="title" role="heading">
        {race.name}
      </Text>
      <Text color="secondaryText">{formatStartWindow(race)}</Text>
    </View>
  );
}
