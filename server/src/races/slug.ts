import { randomBytes } from 'node:crypto';

import slugify from 'slugify';

const MAX_NAME_LENGTH = 40;

/** 48 random bits keep a link from being guessed from the race's name, and from colliding. */
const RANDOM_BYTE_COUNT = 6;

/** Returns a slug such as "riverside-10k-3f9c1a7be204". */
export function createSlug(raceName: string): string {
  const suffix = randomBytes(RANDOM_BYTE_COUNT).toString('hex');
  return slugify(`${raceName.slice(0, MAX_NAME_LENGTH)} ${suffix}`, { lower: true, strict: true });
}

export function isSlug(text: string): boolean {
  return /^[a-z0-9-]+$/.test(text);
}
