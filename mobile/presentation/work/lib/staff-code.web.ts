import { downloadedChunk } from '@/presentation/theme/lib/chunk';

export const staffCode = downloadedChunk(() => import('../screens'));
