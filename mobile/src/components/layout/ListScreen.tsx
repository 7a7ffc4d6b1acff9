import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useContentStyle } from './useContentStyle';
import { useAction } from '../../hooks/useAction';

interface ListScreenProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing'> {
  onRefresh: () => Promise<void>;
}

/** The body of a screen that is one virtualized list, with pull to refresh. */
export function ListScreen<Item>({
  onRefresh,
  contentContainerStyle,
  ...props
}: ListScreenProps<Item>): ReactNode {
  const contentStyle = useContentStyle();
  const refresh = useAction(onRefresh);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      refreshing={refresh.isPending}
      onRefresh={refresh.execute}
      {...props}
    />
  );
}
