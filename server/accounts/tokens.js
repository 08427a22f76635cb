import {createHash, randomBytes, randomInt} from 'node:crypto';
import {LONG_CODE} from '@punchwell/rules/limits';

export const newToken = () => randomBytes(32).toString('base64url');

export const hashOfToken = token =>
  createHash('sha256').update(token).digest('base64url');

const randomText = (symbols, length) =>
  Array.from({length}, () => symbols[randomInt(symbols.length)]).join('');

export const randomDigits = length => randomText('0123456789', length);

export const randomLetters = length => randomText(LONG_CODE.letters, length);

/** A code of letters as it is shown: in fours. */
export const inFours = code => code.match(/.{4}/g).join('-');
