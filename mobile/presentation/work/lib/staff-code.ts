import { bundledChunk } from '@/presentation/theme/lib/chunk';
import * as screens from '../screens';

export const staffCode = bundledChunk(screens);
