import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ink } from '@/constants/theme';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useStackedColumns } from '../hooks/useStackedColumns';

const ColumnNames = createContext<readonly string[]>([]);

interface SideBySideProps {
  label: string;
  /** The name of each column, which a screen reader says with each of its cells. */
  columns: readonly string[];
  children: ReactNode;
}

/** A table of `SideBySideRow`s. Its `SideBySideHeader` goes in the screen's `toolbar`, to stay pinned. */
export function SideBySide({ label, columns, children }: SideBySideProps): ReactElement {
  return (
    <View role="table" aria-label={label}>
      <ColumnNames value={columns}>{children}</ColumnNames>
    </View>
  );
}

export interface SideBySideCell {
  /** The whole cell in words. It is also what shows, unless there is `content`. */
  text: string;
  content?: ReactNode;
  tone?: Ink;
  best?: boolean;
  /** The content has buttons, which a screen reader must be able to reach one by one. */
  hasControls?: boolean;
  /** A shortcut for the thumb. Keyboards have the column's head for the same. */
  onPress?: () => void;
}

interface CellProps extends SideBySideCell {
  row: string;
  column: string;
  stacked: boolean;
}

function Cell({ row, column, stacked, text, content, onPress, ...cell }: CellProps): ReactElement {
  const { t } = useTranslation();
  const spoken = `${row}, ${column}: ${text}`;
  const Frame = onPress ? Tap : View;
  return (
    <Frame
      role="cell"
      {...(onPress && { onPress, tabIndex: -1 })}
      accessible={!cell.hasControls}
      aria-label={cell.best ? `${spoken}, ${t('bestValue')}` : spoken}
      style={tw.style(
        'gap-1 rounded-xl px-1.5 py-2',
        !stacked && 'flex-1',
        stacked && !content && 'flex-row flex-wrap items-center justify-between gap-x-3',
        cell.best && 'bg-tint-success',
      )}
    >
      {stacked && (
        <AppText variant="small" style={tw`shrink`}>
          {column}
        </AppText>
      )}
      {content ?? (
        <AppText
          variant="detail"
          weight={cell.best ? 'semibold' : 'medium'}
          tone={cell.best ? 'success' : cell.tone}
          style={stacked && tw`shrink`}
        >
          {text}
        </AppText>
      )}
      {cell.best && (
        <View style={tw`absolute -top-1.5 right-1 rounded-full bg-success p-1`}>
          <Icon name="trophy" size={10} tone="inverse" />
        </View>
      )}
    </Frame>
  );
}

interface SideBySideRowProps {
  label: string;
  /** One for each column. */
  cells: readonly SideBySideCell[];
  /** Takes the place of the label above the cells. */
  heading?: ReactNode;
}

/** The label lies above its cells, which leaves the whole width to the columns. */
export function SideBySideRow({ label, cells, heading }: SideBySideRowProps): ReactElement {
  const columns = use(ColumnNames);
  const stacked = useStackedColumns(columns.length);
  return (
    <View role="row" style={tw`gap-1.5 border-b border-divider pb-1.5 pt-2.5`}>
      <View role="rowheader" style={tw`px-1.5`}>
        {heading ?? (
          <AppText variant={stacked ? 'body' : 'small'} weight={stacked ? 'semibold' : 'regular'}>
            {label}
          </AppText>
        )}
      </View>
      <View style={tw.style('gap-1', !stacked && 'flex-row')}>
        {cells.map((cell, index) => (
          <Cell key={index} row={label} column={columns[index] ?? ''} stacked={stacked} {...cell} />
        ))}
      </View>
    </View>
  );
}
