import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { floatingShadow, type Tint } from '@/constants/theme';
import { motion } from '../lib/motion';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { toneIcons, type Action } from './notice';

interface ToastOptions {
  tone?: Tint;
  detail?: string;
  action?: Action;
}

/** The one with this message, or else all. */
export function dismissToasts(message?: string): void {
  motion.state.getState().code?.toast.dismiss(message);
}

function ToastCard({
  message,
  tone = 'accent',
  detail,
  action,
}: ToastOptions & { message: string }): ReactElement {
  return (
    <View style={tw`w-full max-w-120 self-center px-4`}>
      <View
        role="alert"
        style={[
          tw`min-h-14 flex-row items-center gap-3 rounded-3xl border border-line bg-canvas px-4 py-2`,
          { boxShadow: floatingShadow },
        ]}
      >
        <Icon name={toneIcons[tone]} size={22} tone={tone} />
        <View style={tw`flex-1`}>
          <AppText variant="detail" weight="medium">
            {message}
          </AppText>
          {detail ? (
            <AppText variant="detail" tone="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Button
            label={action.label}
            variant="secondary"
            size="small"
            style={tw`-mr-2`}
            onPress={() => {
              dismissToasts(message);
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

/** The same message twice shows once. */
export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  void motion.load().then((parts) =>
    parts?.toast.custom(<ToastCard message={message} {...options} />, {
      id: message,
    }),
  );
}
