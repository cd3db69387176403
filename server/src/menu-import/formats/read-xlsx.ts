import { text } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
// This build unpacks by the sizes in the archive's directory, which are the ones checked here.
import readExcelFile from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';
import { Refusal } from '../../platform/refusal';
import { damagedFile, tooLargeToRead, unknownFormat } from '../not-a-menu';
import { toSheet, type Sheet } from '../tables/sheet';

const MOST_UNPACKED_BYTES = 64 * 1024 * 1024;

/** Also refuses an archive that would unpack to too much. */
async function readWorkbookPart(bytes: Buffer): Promise<string> {
  const archive = await fromBufferPromise(bytes);
  let workbook: string | undefined;
  let unpacked = 0;
  for await (const entry of archive.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MOST_UNPACKED_BYTES) throw tooLargeToRead();
    if (entry.fileName === 'xl/workbook.xml') {
      workbook = await text(await archive.openReadStreamPromise(entry));
    }
  }
  if (workbook === undefined) throw unknownFormat();
  return workbook;
}

/** The state of each sheet, in order. The library does not tell which of them are hidden. */
function sheetStates(workbook: string): string[] {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true };
  const listed = new XMLParser(options).parse(workbook).workbook.sheets.sheet;
  return [listed].flat().map(({ state }) => state ?? 'visible');
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value !== 'number') return String(value ?? '');
  // A formula leaves noise in the last digits. Three decimals would look like thousands.
  return String(Number(value.toPrecision(12))).replace(/^[1-9]\d*\.\d{3}$/, '$&0');
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const states = sheetStates(await readWorkbookPart(bytes));
    const sheets = await readExcelFile(new Blob([new Uint8Array(bytes)]));
    return sheets.map(({ sheet, data }, index) => ({
      ...toSheet(
        sheets.length > 1 ? sheet : null,
        data.map((row) => row.map(cellText)),
      ),
      hidden: states[index] !== 'visible',
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : damagedFile('it cannot be opened as a workbook');
  }
}
