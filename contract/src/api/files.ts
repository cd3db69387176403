import { z } from 'zod';

/** The field of a multipart form that holds the file. */
export const UPLOAD_FIELD = 'file';

export const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The `response` of a call that answers with an XLSX file in place of JSON. */
export const spreadsheetFile = z.custom<Uint8Array>();
