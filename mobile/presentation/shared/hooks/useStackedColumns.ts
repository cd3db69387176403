import { useWindowDimensions } from 'react-native';
import { metrics } from '@/constants/theme';

/** What a long Russian word and a cell's padding need at the ordinary text size. */
const NARROWEST_COLUMN = 100;

/** True when large text or a narrow window leaves too little room for this many columns abreast. */
export function useStackedColumns(count: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, metrics.readableWidth) - 2 * metrics.gutter;
  return room / count < NARROWEST_COLUMN * fontScale;
}
