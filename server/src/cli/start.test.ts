import { expect, test } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { readEnvironment } from '../platform/environment';
import { start } from './start';

const DATA_DIR = useScratchFolder();

test('a gateway template without CODE_GATEWAY_OK stops the start', async () => {
  const CODE_GATEWAY_URL = 'https://sms.example/send?to={phone}&msg={text}';
  await expect(start(readEnvironment({ DATA_DIR, PORT: '0', CODE_GATEWAY_URL }))).rejects.toThrow(
    /^CODE_GATEWAY_OK is required/,
  );
});
