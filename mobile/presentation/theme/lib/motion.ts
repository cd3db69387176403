import * as parts from '../motion';
import { bundledChunk } from './chunk';

export const motion = bundledChunk(parts);
