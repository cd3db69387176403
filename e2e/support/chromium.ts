import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const commands = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => commands.map((command) => join(folder, command)));
  const found = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find(existsSync);
  if (found) return found;
  throw new Error(
    'The browser journeys need Chromium. Install it (Debian: apt-get install chromium), ' +
      'or set CHROMIUM_PATH to the program of any Chrome.',
  );
}
