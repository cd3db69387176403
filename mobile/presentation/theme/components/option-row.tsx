import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';
import { ListRow, type ListRowProps } from './list-row';

interface OptionRowProps extends Omit<ListRowProps, 'trailing' | 'destructive'> {
  selected: boolean;
  onPress: () => void;
}

/** One choice of several. Put the rows in a view with `role="radiogroup"`. */
export function OptionRow({ selected, ...row }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={
        <View
          style={tw.style(
            'h-5.5 w-5.5 rounded-full',
            selected ? 'border-[7px] border-primary' : 'border-[1.5px] border-outline',
          )}
        />
      }
      {...row}
    />
  );
}
