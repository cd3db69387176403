import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** Pictures are compressed already. */
const compressible = /\.(js|css|json|svg|ttf|otf|wav|ico)$/;
/** The next step up makes the bundle a little smaller, and takes many times as long. */
const brotliQuality = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes a `.br` and a `.gz` beside each file of a web build, for `webApp` to serve. */
export async function compressBuild(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names
      .filter((name) => compressible.test(name))
      .map(async (name) => {
        const path = join(folder, name);
        const file = await readFile(path);
        await writeFile(`${path}.br`, await promisify(brotliCompress)(file, brotliQuality));
        await writeFile(`${path}.gz`, await promisify(gzip)(file, { level: 9 }));
      }),
  );
}
