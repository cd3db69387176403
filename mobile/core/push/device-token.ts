import { randomUUID } from 'expo-crypto';
import { deviceMemory, memoryKey } from '@/core/device/device-memory';

const KEY = memoryKey('device', 'push-token');

/** With no vendor to issue a token, the installation names itself. */
export function deviceToken(): string {
  const token = deviceMemory.read(KEY) ?? `local:${randomUUID()}`;
  deviceMemory.write(KEY, token);
  return token;
}
