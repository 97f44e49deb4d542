import { createHash, randomBytes, randomInt } from 'node:crypto';
import { PASS_CODE_LENGTH } from '@poker/rules';

// No 0, O, 1, I or L, since a pass may be read aloud and typed.
const PASS_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newPassCode = (): string =>
  Array.from({ length: PASS_CODE_LENGTH }, () => PASS_ALPHABET[randomInt(PASS_ALPHABET.length)]).join('');

/** The unguessable part of a link. */
export const newLinkCode = (): string => randomBytes(16).toString('base64url');

export const sha256 = (text: string, encoding: 'base64url' | 'hex' = 'base64url'): string =>
  createHash('sha256').update(text).digest(encoding);
