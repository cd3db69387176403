import {
  BottomSheetFooter,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { admitTap, noteTouch } from '../lib/double-tap';
import { tw } from '../lib/tailwind';
import { AppText } from '../components/app-text';
import { RoundButton } from '../components/round-button';

interface SheetContent {
  title: string;
  footer?: ReactNode;
  onClose?: () => void;
  onFooterHeight?: (height: number) => void;
}

/** The library takes its parts as component types, which would remount if they closed over props. */
export const SheetContext = createContext<SheetContent>({ title: '' });

export function SheetScrim({
  open,
  onPress,
}: {
  open: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={noteTouch}
      onResponderRelease={(event) => {
        if (admitTap(event)) onPress();
      }}
      style={tw.style('absolute inset-0', open && 'bg-scrim')}
    />
  );
}

export function SheetGround({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={[style, tw`rounded-t-3xl bg-canvas`]} />;
}

export function SheetHeader(): ReactElement {
  const { t } = useTranslation();
  const { title, onClose } = use(SheetContext);
  return (
    <View style={tw`px-2 pb-1 pt-2`}>
      <View style={tw`h-1 w-9 self-center rounded-full bg-line`} />
      <View style={tw`flex-row items-center pl-11`}>
        <AppText variant="subheading" centred numberOfLines={2} style={tw`flex-1`}>
          {title}
        </AppText>
        <RoundButton icon="close" label={t('close')} variant="text" onPress={onClose} />
      </View>
    </View>
  );
}

export function SheetFooter(position: BottomSheetFooterProps): ReactElement {
  const { footer, onFooterHeight } = use(SheetContext);
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...position}>
      <View
        onLayout={({ nativeEvent }) => onFooterHeight?.(nativeEvent.layout.height)}
        style={[
          tw`flex-row gap-3 border-t border-divider bg-canvas px-4 pt-3`,
          { paddingBottom: 12 + bottom },
        ]}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}
