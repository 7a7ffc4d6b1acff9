import { LRUCache } from 'lru-cache';

import { loadRanking, loadRankingVersion, type RankingVersion } from './loadRanking';
import {
  type PreparedReplies,
  type PreparedReply,
  prepareReplies,
  type ReplyFormat,
} from './preparedReply';
import type { AppContext } from '../context';

/** With its default `ttlResolution`, lru-cache starts a timer for nearly every poll. */
const CACHE_OPTIONS = { max: 500, ttlResolution: 0 };

/** A reply is keyed by its version, so only its `updatedAt` can be this old. */
const REPLY_TTL_MS = 5000;

interface RankingCache {
  /** Resolves to null when no race has `slug`. */
  getReply(slug: string, format: ReplyFormat): Promise<PreparedReply | null>;
  clear(): void;
}

/**
 * Reads a race's version from the database at most once in `ttlMs`, and reuses the replies while it
 * is unchanged. Concurrent requests share the work. A `ttlMs` of 0 disables it.
 */
export function createRankingCache(context: AppContext, ttlMs: number): RankingCache {
  const forceRefresh = ttlMs === 0;
  const versions = new LRUCache<string, Promise<RankingVersion | null>>({
    ...CACHE_OPTIONS,
    ttl: ttlMs,
    memoMethod: (slug) => loadRankingVersion(context, slug),
  });
  const repliesByEtag = new LRUCache<string, PreparedReplies, RankingVersion>({
    ...CACHE_OPTIONS,
    ttl: REPLY_TTL_MS,
    ttlAutopurge: true,
    // Without this, evicting an entry that is still being prepared fails the waiting requests.
    ignoreFetchAbort: true,
    fetchMethod: async (etag, _staleReplies, { context: version }) =>
      prepareReplies(await loadRanking(context, version), etag),
  });

  return {
    async getReply(slug, format) {
      const version = await versions.memo(slug, { forceRefresh });
      if (!version) return null;
      const options = { context: version, forceRefresh };
      return (await repliesByEtag.forceFetch(version.etag, options))[format];
    },
    clear: () => versions.clear(),
  };
}
