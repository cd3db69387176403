import { z } from 'zod';
import { line } from '../input/fields';
import { limits } from '../input/limits';
import { menuColumnFields, menuImportSchema } from '../records/menu-import';
import { byId, listInQuery, type Endpoint } from './endpoint';
import { spreadsheetFile } from './files';

export * from '../records/menu-import';

/** A column's `key` and what it holds, such as `C:price`. */
const columnChoice = z
  .string()
  .regex(new RegExp(`^\\d{0,4}[A-Z]{1,2}:(?:${menuColumnFields.join('|')})$`));

export const menuImportQuerySchema = z.object({
  apply: z.stringbool().optional(),
  /** Of a CSV or YML file, by its name on the web, such as `windows-1251`. UTF-8 without it. */
  encoding: line(1, 40).optional(),
  columns: listInQuery(z.array(columnChoice).max(1000)).optional(),
  markAbsentSoldOut: z.stringbool().optional(),
});
export type MenuImportQuery = z.infer<typeof menuImportQuerySchema>;

export const menuImportEndpoints = {
  importMenu: {
    method: 'POST',
    path: '/operator/venues/:id/menu-import',
    summary:
      'Compare an XLSX, CSV or YML file with the menu, and with `apply` write the difference',
    access: 'operator',
    params: byId,
    query: menuImportQuerySchema,
    uploadLimit: limits.menuFileBytes,
    response: menuImportSchema,
  },
  exportMenu: {
    method: 'GET',
    path: '/operator/venues/:id/menu.xlsx',
    summary: 'The menu as a spreadsheet, which can be edited and imported',
    access: 'operator',
    params: byId,
    response: spreadsheetFile,
  },
} as const satisfies Record<string, Endpoint>;
