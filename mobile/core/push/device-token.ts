import { deviceMemory, memoryKey } from '@/core/device/device-memory';
import { randomId } from '@/helpers/random-id';

const KEY = memoryKey('device', 'push-token');

/** With no vendor to issue a token, the installation names itself. */
export function deviceToken(): string {
  const token = deviceMemory.read(KEY) ?? `local:${randomId()}`;
  deviceMemory.write(KEY, token);
  return token;
}
