import { useSegments } from 'expo-router';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics } from '@/constants/theme';
import { BottomInsetContext } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { tw } from '../lib/tailwind';
import { ScreenBannerContext } from './screen-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface ScreenProps extends ScreenHeaderProps {
  /** False for a body that scrolls by itself, such as a `List`. It then has no gutters. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  /** Stays under the title while the body scrolls: a search field, chips or tabs. */
  toolbar?: ReactNode;
  /** Stays under the body, and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the end of the body, which leaves room for it. */
  floating?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  scroll = true,
  scrollRef,
  onRefresh,
  toolbar,
  footer,
  floating,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const pull = usePullToRefresh(onRefresh);
  const [floatingHeight, setFloatingHeight] = useState(0);

  // Above the tab bar there is no home bar to keep clear of.
  const homeBar = (useSegments() as string[]).includes('(tabs)') ? 0 : insets.bottom;
  const bodyEdge = footer ? 0 : homeBar;
  const bottomInset = bodyEdge + (floating ? floatingHeight : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-canvas`}>
      <View style={{ paddingTop: insets.top }}>{banner}</View>
      <View style={tw`w-full max-w-readable flex-1 self-center`}>
        <ScreenHeader {...header} />
        {toolbar ? <View style={tw`gap-2 px-4 pb-2`}>{toolbar}</View> : null}
        <View style={tw`flex-1`}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              refreshControl={pull && <RefreshControl {...pull} />}
              contentContainerStyle={[
                tw`grow gap-4 px-4 pt-1`,
                { paddingBottom: metrics.gutter + bottomInset },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
          )}
          {floating ? (
            <View
              pointerEvents="box-none"
              onLayout={({ nativeEvent }) => setFloatingHeight(nativeEvent.layout.height)}
              style={[tw`absolute inset-x-4 gap-2`, { bottom: 12 + bodyEdge }]}
            >
              {floating}
            </View>
          ) : null}
        </View>
        {footer ? (
          <View
            style={[tw`gap-3 border-t border-divider px-4 pt-3`, { paddingBottom: 12 + homeBar }]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
