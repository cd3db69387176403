import { downloadedChunk } from './chunk';

export const motion = downloadedChunk(() => import('../motion'));
