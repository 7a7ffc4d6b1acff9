import type { ReactNode } from 'react';
import type { FlatListProps } from 'react-native';

import type { Action } from '../../hooks/useAction';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { ErrorNotice, Spinner } from '../ui';
import { ListScreen } from './ListScreen';
import { QueryView } from './QueryView';

interface PagedListScreenProps<Item> extends Pick<
  FlatListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'aria-label'
> {
  query: PagedQueryResult<Item>;
}

function NextPageFooter({ nextPage }: { nextPage: Action<[]> }): ReactNode {
  if (nextPage.isPending) return <Spinner />;
  return <ErrorNotice error={nextPage.error} onRetry={nextPage.execute} />;
}

/** A list that loads its next page when the user scrolls near the end. */
export function PagedListScreen<Item extends { id: string }>({
  query,
  ...props
}: PagedListScreenProps<Item>): ReactNode {
  const { nextPage, reload } = query;
  return (
    <QueryView query={query}>
      {({ items }) => (
        <ListScreen
          data={items}
          onRefresh={reload}
          onEndReached={nextPage.error ? null : () => nextPage.execute()}
          ListFooterComponent={<NextPageFooter nextPage={nextPage} />}
          {...props}
        />
      )}
    </QueryView>
  );
}
