import type { NotAMenu, NotAMenuCause } from '@yuzhny-stol/contract';
import { Refusal } from '../platform/refusal';

export function notAMenu(
  cause: NotAMenuCause,
  message: string,
  details?: Omit<NotAMenu, 'cause'>,
): Refusal {
  return new Refusal('not_a_menu', message, { cause, ...details });
}

export function unknownFormat(): Refusal {
  return notAMenu('format', 'The file is not XLSX, CSV or a YML feed (yml_catalog)');
}

export function damagedFile(fault: string): Refusal {
  return notAMenu('damaged', `The file is cut off or damaged: ${fault}`);
}

export function tooLargeToRead(): Refusal {
  return new Refusal('too_large', 'The file unpacks to far more than a menu needs');
}
