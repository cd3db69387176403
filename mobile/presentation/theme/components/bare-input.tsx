import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';

/** A sheet lifts itself above the keyboard only for its own kind of input. */
export function BareInput(props: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  const inSheet = useBottomSheetInternal(true) !== null;
  const Input = inSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return <Input {...props} />;
}
