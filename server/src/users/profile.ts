import type { UpdateUserRequest, User } from '@chipless/core';

import { selectOptionalUser, updateOptionalUser } from './queries';
import type { Queryable } from '../db/pool';
import { createUnauthorizedError, HttpError } from '../http/HttpError';

/** `user` is null when the account was deleted after the request's token was checked. */
function requireUser(user: User | null): User {
  if (!user) throw createUnauthorizedError();
  return user;
}

export async function getProfile(db: Queryable, userId: string): Promise<User> {
  return requireUser(await selectOptionalUser(db, userId));
}

export async function updateProfile(
  db: Queryable,
  userId: string,
  changes: UpdateUserRequest,
  nowMs: number,
): Promise<User> {
  if (changes.birthDate !== undefined && Date.parse(changes.birthDate) > nowMs) {
    throw new HttpError(400, 'invalid_request', 'The date of birth is in the future');
  }
  return requireUser(await updateOptionalUser(db, userId, changes, nowMs));
}
