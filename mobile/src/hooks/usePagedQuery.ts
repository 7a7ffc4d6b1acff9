import type { Page } from '@chipless/core';

import { type Action, useAction } from './useAction';
import { type QueryResult, useQuery } from './useQuery';
import { useAccount } from './useSession';
import type { PagedQuery } from '../services/api/query';

export interface PagedQueryResult<Item> extends QueryResult<Page<Item>> {
  /** Appends the next page to `data.items`, if there is one. */
  nextPage: Action<[]>;
}

export function usePagedQuery<Item>(query: PagedQuery<Item>): PagedQueryResult<Item> {
  const { api } = useAccount();
  const result = useQuery(query);

  const nextPage = useAction(async () => {
    const cursor = result.data?.nextCursor;
    if (!cursor) return;
    const page = await query.loadPage(api, cursor);
    result.updateData((loaded) =>
      // A reload that completed in the meantime may have moved the cursor.
      loaded.nextCursor === cursor ? { ...page, items: [...loaded.items, ...page.items] } : loaded,
    );
  });

  return { ...result, nextPage };
}
