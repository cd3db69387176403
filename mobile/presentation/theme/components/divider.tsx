import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';

export function Divider(): ReactElement {
  return <View style={tw`h-px bg-line`} />;
}
