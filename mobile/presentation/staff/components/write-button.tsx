import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Button } from '@/presentation/theme/components/button';

/** A form's main button. Offline it is disabled, and says why. */
export function WriteButton(button: ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation('errors');
  const offline = { label: t('offline'), icon: 'cloud-offline-outline', disabled: true } as const;
  return <Button size="large" {...button} {...(useOnline() ? {} : offline)} />;
}
