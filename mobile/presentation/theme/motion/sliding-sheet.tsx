import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics } from '@/constants/theme';
import { SheetLayer } from '../layout/sheet-layer';
import { tw } from '../lib/tailwind';
import { SheetContext, SheetFooter, SheetGround, SheetHeader, SheetScrim } from './sheet-parts';

export interface SheetProps {
  open: boolean;
  /** Asks to close. The sheet stays for as long as `open` does. */
  onClose: () => void;
  title: string;
  /** Pinned under the body, in a row: give each button `flex-1`. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

const SLIDE_MS = 220;
/** Fast at first, so that the sheet is in sight a frame after it starts. */
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
const GAP_ABOVE = 24;

/** True while a sheet is open, and until it has slid out. */
function useSheetMounted(open: boolean): boolean {
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);

  useEffect(() => {
    if (open) return;
    // Not on the animation's own end, which never comes if the sheet closes before it has opened.
    const timer = setTimeout(() => setMounted(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);
  return mounted;
}

export function SlidingSheet({
  open,
  onClose,
  title,
  footer,
  scrollRef,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const mounted = useSheetMounted(open);

  // After a swipe that the owner did not accept, or a quick reopening, the sheet comes back.
  const [swipes, setSwipes] = useState(0);
  useEffect(() => {
    if (open) sheet.current?.expand();
    else sheet.current?.close();
  }, [open, swipes]);

  function handleSlidOut(): void {
    if (!open) return;
    onClose();
    setSwipes((count) => count + 1);
  }

  if (!mounted) return null;
  return (
    <SheetLayer title={title} onClose={onClose}>
      <SheetContext value={{ title, footer, onClose, onFooterHeight: setFooterHeight }}>
        <SheetScrim open={open} onPress={onClose} />
        <View pointerEvents="box-none" style={tw`w-full max-w-readable flex-1 self-center`}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            topInset={insets.top + GAP_ABOVE}
            animationConfigs={SLIDE}
            backgroundComponent={SheetGround}
            handleComponent={SheetHeader}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={handleSlidOut}
          >
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
              <View
                style={[
                  tw`gap-4 px-4 pt-1`,
                  { paddingBottom: metrics.gutter + (footer ? footerHeight : insets.bottom) },
                ]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </SheetContext>
    </SheetLayer>
  );
}
