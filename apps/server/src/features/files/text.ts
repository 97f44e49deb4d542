import chardet from 'chardet';
import iconv from 'iconv-lite';
import { unreadable } from './unreadable';

// What spreadsheets save. A list of names is too short to tell rarer code pages apart.
const ENCODINGS = /^(UTF-|windows-1252|ISO-8859-1$|ASCII)/;

export function decodeText(bytes: Uint8Array): string {
  const encoding = chardet.analyse(bytes.subarray(0, 65_536)).find(({ name }) => ENCODINGS.test(name))?.name;
  const text = iconv.decode(Buffer.from(bytes), encoding ?? 'windows-1252');
  if (text.includes('\0')) throw unreadable('This kind of file cannot be read. Save it as CSV or xlsx.');
  return text;
}

/** A name as it is compared and stored: composed, with single spaces and none around it. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
