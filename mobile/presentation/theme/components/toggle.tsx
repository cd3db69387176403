import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/helpers/haptics';
import { tw } from '../lib/tailwind';
import { ListRow, type ListRowProps } from './list-row';
import { Tap } from './tap';

interface ToggleProps extends Pick<ListRowProps, 'label' | 'hint' | 'icon' | 'disabled'> {
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the switch. It is drawn here, as the platform's would be a control inside one. */
export function Toggle({ hideLabel, checked, onChange, ...row }: ToggleProps): ReactElement {
  const control = {
    role: 'switch',
    'aria-checked': checked,
    onPress: () => {
      haptics.tick();
      onChange(!checked);
    },
  } as const;
  const track = (
    <View
      style={tw.style('w-12 rounded-full p-0.5', checked ? 'items-end bg-primary' : 'bg-outline')}
    >
      <View style={tw`h-6 w-6 rounded-full bg-canvas`} />
    </View>
  );
  return hideLabel ? (
    <Tap {...control} aria-label={row.label} disabled={row.disabled} style={tw`py-2`}>
      {track}
    </Tap>
  ) : (
    <ListRow {...row} {...control} trailing={track} />
  );
}
