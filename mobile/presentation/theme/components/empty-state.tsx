import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import type { Action } from './notice';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={tw`max-w-90 grow items-center justify-center gap-4 self-center px-4 py-12`}>
      <View style={tw`h-20 w-20 items-center justify-center rounded-full bg-surface`}>
        <Icon name={icon} size={36} tone="muted" />
      </View>
      <View style={tw`gap-1.5`}>
        <AppText variant="subheading" centred>
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" tone="muted" centred>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
