import type { ReactElement } from 'react';
import { useChunk } from '../lib/chunk';
import { motion } from '../lib/motion';
import type { SheetProps } from '../motion/sliding-sheet';

/** As tall as its content, up to the screen. The content is mounted only while it shows. */
export function Sheet(sheet: SheetProps): ReactElement | undefined {
  const parts = useChunk(motion, sheet.open);
  return parts && <parts.SlidingSheet {...sheet} />;
}
