import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Ranking } from '@chipless/core';
import type { Request, Response } from 'express';

import { renderLivePage } from './livePage';

export type ReplyFormat = 'json' | 'html';

/** A ranking that is serialized and compressed once for all of its spectators. */
export interface PreparedReply {
  format: ReplyFormat;
  etag: string;
  body: Buffer;
  gzipBody: Buffer;
}

export type PreparedReplies = Record<ReplyFormat, PreparedReply>;

async function prepareReply(
  format: ReplyFormat,
  text: string,
  etag: string,
): Promise<PreparedReply> {
  const body = Buffer.from(text);
  return { format, etag, body, gzipBody: await promisify(gzip)(body) };
}

export async function prepareReplies(ranking: Ranking, etag: string): Promise<PreparedReplies> {
  return {
    json: await prepareReply('json', JSON.stringify(ranking), etag),
    html: await prepareReply('html', renderLivePage(ranking), etag),
  };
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
