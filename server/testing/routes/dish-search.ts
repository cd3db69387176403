import { type Rows } from './row';

export const dishSearch: Rows = {};
