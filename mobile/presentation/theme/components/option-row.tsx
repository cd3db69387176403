import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';
import { ListRow, type ListRowProps } from './list-row';
import { TickBox } from './tick';

interface OptionRowProps extends Omit<ListRowProps, 'trailing' | 'destructive'> {
  selected: boolean;
  /** A tick among others, where more than one may be picked. */
  multiple?: boolean;
  onPress: () => void;
}

/** One choice of several. Put the rows in a view with `role="radiogroup"`. */
export function OptionRow({ selected, multiple, ...row }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      trailing={
        multiple ? (
          <TickBox checked={selected} />
        ) : (
          <View
            style={tw.style(
              'h-5.5 w-5.5 rounded-full',
              selected ? 'border-[7px] border-primary' : 'border-[1.5px] border-outline',
            )}
          />
        )
      }
      {...row}
    />
  );
}
