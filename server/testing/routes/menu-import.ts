import { type Rows } from './row';

export const menuImport: Rows = {};
