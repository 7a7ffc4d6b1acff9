import type { User } from '@chipless/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { IconCircle, Text } from '../ui';

export function ProfileHeader({ user }: { user: User }): ReactNode {
  return (
    <View accessible style={styles.header}>
      <IconCircle icon="person-outline" size={56} />
      <View style={styles.text}>
        <Text variant="heading">{user.displayName}</Text>
        <Text variant="caption" color="secondaryText">
          {user.email}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  text: { flex: 1 },
});
