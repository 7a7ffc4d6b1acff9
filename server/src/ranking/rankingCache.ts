import { LRUCache } from 'lru-cache';

import { loadSnapshot, type RankingSnapshot } from './loadSnapshot';
import { type PreparedReply, prepareReply, type ReplyFormat } from './preparedReply';
import type { AppContext } from '../context';

const MAX_ENTRY_COUNT = 500;

/** A reply is keyed by its content, so only its `updatedAt` can be this old. */
const REPLY_TTL_MS = 5000;

interface RankingCache {
  /** Resolves to null when no race has `slug`. */
  getReply(slug: string, format: ReplyFormat): Promise<PreparedReply | null>;
  clear(): void;
}

/**
 * Reads a race from the database at most once in `ttlMs`, and reuses the reply while the data is
 * unchanged. It holds promises, so concurrent requests share the work. A `ttlMs` of 0 disables it.
 */
export function createRankingCache(context: AppContext, ttlMs: number): RankingCache {
  const forceRefresh = ttlMs === 0;
  const snapshots = new LRUCache<string, Promise<RankingSnapshot | null>>({
    max: MAX_ENTRY_COUNT,
    ttl: ttlMs,
    ttlAutopurge: true,
    memoMethod: (slug) => loadSnapshot(context, slug),
  });
  const replies = new LRUCache<string, Promise<PreparedReply>>({
    max: MAX_ENTRY_COUNT,
    ttl: REPLY_TTL_MS,
    ttlAutopurge: true,
  });

  return {
    async getReply(slug, format) {
      const snapshot = await snapshots.memo(slug, { forceRefresh });
      if (!snapshot) return null;
      const key = `${format} ${snapshot.etag}`;
      let reply = replies.get(key);
      if (!reply || forceRefresh) {
        reply = prepareReply(snapshot, format);
        replies.set(key, reply);
      }
      return reply;
    },
    clear: () => snapshots.clear(),
  };
}
