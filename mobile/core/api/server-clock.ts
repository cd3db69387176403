import { SECOND } from '@yuzhny-stol/contract';

let deviceLag = 0;

/** The time by the server's clock. Opening hours, promotions and deadlines are judged by it. */
export function serverNow(): number {
  return Date.now() + deviceLag;
}

/** A Date header has whole seconds, so it corrects only a device whose clock it proves wrong. */
export function setClockByReply(dateHeader: string, sentAt: number): void {
  const stamped = Date.parse(dateHeader);
  if (Number.isNaN(stamped)) return;
  const receivedAt = Date.now();
  const deviceAgrees = stamped > sentAt - 2 * SECOND && stamped < receivedAt + SECOND;
  deviceLag = deviceAgrees ? 0 : stamped + SECOND / 2 - receivedAt;
}
