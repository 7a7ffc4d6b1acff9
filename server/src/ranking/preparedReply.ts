import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { rankAthletes } from '@chipless/core';
import type { Request, Response } from 'express';

import { renderLivePage } from './livePage';
import type { RankingSnapshot } from './loadSnapshot';

export type ReplyFormat = 'json' | 'html';

/** A ranking that is computed, serialized and compressed once for all of its spectators. */
export interface PreparedReply {
  format: ReplyFormat;
  etag: string;
  body: Buffer;
  gzipBody: Buffer;
}

export async function prepareReply(
  { updatedAt, race, athletes, checkpoints, etag }: RankingSnapshot,
  format: ReplyFormat,
): Promise<PreparedReply> {
  const ranking = { updatedAt, race, entries: rankAthletes(athletes, checkpoints) };
  const body = Buffer.from(format === 'json' ? JSON.stringify(ranking) : renderLivePage(ranking));
  return { format, etag, body, gzipBody: await promisify(gzip)(body) };
}

/** Express replies 304 when the request's If-None-Match has the ETag. */
export function sendPreparedReply(
  request: Request,
  response: Response,
  { format, etag, body, gzipBody }: PreparedReply,
): void {
  response.type(format).set({ ETag: etag, 'Cache-Control': 'no-cache' }).vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody);
  else response.send(body);
}
