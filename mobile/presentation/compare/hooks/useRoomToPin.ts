import { useWindowDimensions } from 'react-native';
import { useStackedColumns } from '@/presentation/shared/hooks/useStackedColumns';

/** The height, at the ordinary text size, from which all that is pinned leaves half of the screen. */
const ROOMY_HEIGHT = 700;

export interface RoomToPin {
  tabs: boolean;
  /** The heads of the columns and their buttons. Stacked cells carry their venue's name instead. */
  columns: boolean;
}

/** What the table can keep pinned. The rest scrolls with it. */
export function useRoomToPin(columnCount: number): RoomToPin {
  const { height, fontScale } = useWindowDimensions();
  const columns = !useStackedColumns(columnCount);
  return { columns, tabs: columns && height >= ROOMY_HEIGHT * fontScale };
}
