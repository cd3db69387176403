import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useChunk } from '../lib/chunk';
import { motion } from '../lib/motion';
import { tw } from '../lib/tailwind';
import { Icon } from './icon';

interface SwipeToRemoveProps {
  enabled: boolean;
  onRemove: () => void;
  children: ReactNode;
}

/** Far enough that a slanted scroll removes nothing. */
const THRESHOLD = 96;

function Bin(): ReactElement {
  return (
    <View
      testID="swipe-bin"
      style={tw`flex-1 items-end justify-center rounded-3xl bg-tint-danger pr-8`}
    >
      <Icon name="trash-outline" size={24} tone="danger" />
    </View>
  );
}

export function SwipeToRemove({ enabled, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const parts = useChunk(motion);
  if (!parts) return children;
  return (
    <parts.Swipeable
      enabled={enabled}
      rightThreshold={THRESHOLD}
      overshootRight={false}
      renderRightActions={() => <Bin />}
      onSwipeableWillOpen={onRemove}
    >
      {children}
    </parts.Swipeable>
  );
}
