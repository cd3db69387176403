import { isAscii, isUtf8 } from 'node:buffer';
import { invalidInput, type Refusal } from '../../platform/refusal';
import { damagedFile, notAMenu } from '../not-a-menu';

const advice = {
  'utf-8': 'It is UTF-8',
  'utf-16le': 'It looks like UTF-16, which Excel calls "Unicode text"',
  'utf-16be': 'It looks like UTF-16',
  'windows-1251': 'Russian Excel saves CSV as Windows-1251',
};

/** Only for the message. The caller decides, and sees the result in a preview. */
function likelyEncoding(bytes: Buffer): keyof typeof advice {
  const start = bytes.toString('hex', 0, 2);
  if (start === 'fffe') return 'utf-16le';
  if (start === 'feff') return 'utf-16be';
  return isUtf8(bytes) ? 'utf-8' : 'windows-1251';
}

function endsInsideALetter(bytes: Buffer): boolean {
  const starts = [1, 2, 3].map((lost) => bytes.subarray(0, -lost));
  return !isUtf8(bytes) && starts.some((start) => isUtf8(start) && !isAscii(start));
}

function wrongEncoding(bytes: Buffer, tried: string): Refusal {
  if (endsInsideALetter(bytes)) return damagedFile('it ends in the middle of a letter');
  const encoding = likelyEncoding(bytes);
  if (!encoding.startsWith('utf-16') && bytes.includes(0)) {
    return notAMenu('format', 'The file holds NUL bytes, so it is not XLSX, CSV or a YML feed');
  }
  const message = `The file's encoding is not ${tried.toUpperCase()}. ${advice[encoding]}: send it with encoding=${encoding}`;
  return notAMenu('encoding', message, { encoding });
}

function decoderFor(encoding: string): InstanceType<typeof TextDecoder> {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw invalidInput({ field: 'encoding', rule: 'invalid' });
  }
}

export function decodeText(bytes: Buffer, encoding = 'utf-8'): string {
  const decoder = decoderFor(encoding);
  let text;
  try {
    text = decoder.decode(bytes);
  } catch {
    throw wrongEncoding(bytes, decoder.encoding);
  }
  // A one-byte encoding takes any bytes, and would turn UTF-8 into nonsense.
  const garblesUtf8 = decoder.encoding !== 'utf-8' && isUtf8(bytes) && !isAscii(bytes);
  if (garblesUtf8 || text.includes('\0')) throw wrongEncoding(bytes, decoder.encoding);
  return text;
}
