import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentProps<typeof View> & { index: number };

/** A row may report its layout after the list has shrunk past it, at which FlashList throws. */
export function ListCell({ index, onLayout, ...view }: ListCellProps): ReactElement {
  const list = useFlashListContext();
  return (
    <View
      {...view}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
