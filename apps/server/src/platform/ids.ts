import { createHash, randomBytes, randomInt } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids rise with time, so they break ties in lists and new rows land at the end of each index. */
export const newId = (): string => v7();

export const newToken = (): string => randomBytes(32).toString('base64url');

export const sha256 = (value: string): string =>
  createHash('sha256').update(value).digest('base64url');

const UNMISTAKABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Random characters that survive being read aloud or copied from paper. */
export const readableCode = (length: number): string =>
  Array.from({ length }, () => UNMISTAKABLE[randomInt(UNMISTAKABLE.length)]).join('');
