import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Ranking } from '@chipless/core';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';

import { getRanking } from './getRanking';
import type { AppContext } from '../context';

const MAX_CACHED_RACE_COUNT = 500;

/** A ranking that is serialized, compressed and hashed once for all of its spectators. */
interface PreparedReply {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

interface ReplyCache {
  /** Resolves to null when no race has `slug`. */
  getReply(slug: string): Promise<PreparedReply | null>;
  clear(): void;
}

/** The tag is weak because it ignores `updatedAt`, so that an unchanged ranking is a 304. */
function createEtag({ race, entries }: Ranking): string {
  return `W/"${createHash('sha1').update(JSON.stringify({ race, entries })).digest('base64url')}"`;
}

/** The cache holds promises, so concurrent requests share one load. A `ttlMs` of 0 disables it. */
export function createReplyCache(
  context: AppContext,
  ttlMs: number,
  serialize: (ranking: Ranking) => string,
): ReplyCache {
  async function prepareReply(slug: string): Promise<PreparedReply | null> {
    const ranking = await getRanking(context, slug);
    if (!ranking) return null;
    const body = Buffer.from(serialize(ranking));
    return { body, gzipBody: await promisify(gzip)(body), etag: createEtag(ranking) };
  }

  const cache = new LRUCache<string, Promise<PreparedReply | null>>({
    max: MAX_CACHED_RACE_COUNT,
    ttl: ttlMs,
    ttlAutopurge: true,
    memoMethod: prepareReply,
  });
  return {
    getReply: (slug) => cache.memo(slug, { forceRefresh: ttlMs === 0 }),
    clear: () => cache.clear(),
  };
}

/** Express replies 304 when the request's If-None-Match has the ETag. */
export function sendPreparedReply(
  request: Request,
  response: Response,
  reply: PreparedReply,
): void {
  response.set({ ETag: reply.etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' });
  if (request.acceptsEncodings('gzip'))
    response.set('Content-Encoding', 'gzip').send(reply.gzipBody);
  else response.send(reply.body);
}
