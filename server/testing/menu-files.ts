import writeExcelFile, { type SheetData } from 'write-excel-file/node';
import type { CallInput } from './test-client';

/** An XLSX file with a sheet for each name. */
export function workbook(sheets: Record<string, SheetData>, hidden?: string): Promise<Buffer> {
  const hide = (xml: string) => xml.replace(`name="${hidden}"`, '$& state="hidden"');
  return writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
    { features: [{ files: { transform: { 'xl/workbook.xml': { transform: hide } } } }] },
  ).toBuffer();
}

/** Node only decodes this encoding, so the table is turned round. What it lacks becomes «?», as in Excel. */
export function inWindows1251(text: string): Buffer {
  const alphabet = new TextDecoder('windows-1251').decode(
    Uint8Array.from({ length: 256 }, (_, byte) => byte),
  );
  return Buffer.from(
    [...text].map((letter) => alphabet.indexOf(alphabet.includes(letter) ? letter : '?')),
  );
}

/** The headers and the body of a form that holds the file. */
export async function upload(file: string | Buffer): Promise<Pick<CallInput, 'headers' | 'body'>> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(Buffer.from(file))]), 'menu');
  const encoded = new Response(form);
  return {
    headers: Object.fromEntries(encoded.headers),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}
