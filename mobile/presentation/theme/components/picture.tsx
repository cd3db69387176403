import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { metrics } from '@/constants/theme';
import { tw } from '../lib/tailwind';
import { Icon, type IconName } from './icon';

interface PictureProps {
  /** An absolute address. */
  uri: string | null | undefined;
  /** The side of a square. Without it, `style` gives the shape. */
  size?: number;
  round?: boolean;
  fit?: 'cover' | 'contain';
  /** Shown where there is no picture, or it fails to load. */
  icon?: IconName;
  /** Only for a picture that says something which the text beside it does not. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  uri,
  size,
  round,
  fit = 'cover',
  icon = 'restaurant-outline',
  label,
  style,
}: PictureProps): ReactElement {
  // The address, not a flag: a list reuses this component for other rows.
  const [failedUri, setFailedUri] = useState<string>();
  const borderRadius = size ? Math.min(size / 4, metrics.radius) : metrics.radius;
  return (
    <View
      aria-hidden={!label}
      style={[
        tw`items-center justify-center overflow-hidden bg-surface`,
        { width: size, height: size, borderRadius },
        round && tw`rounded-full`,
        style,
      ]}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={fit}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedUri(uri)}
          style={tw`h-full w-full`}
        />
      ) : (
        <Icon name={icon} size={size ? Math.round(size * 0.4) : 48} tone="outline" />
      )}
    </View>
  );
}
