import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/presentation/theme/components/button';
import { useConfirmedWrite, type ConfirmedWrite } from '../hooks/useConfirmedWrite';

interface RemoveButtonProps extends Omit<ConfirmedWrite, 'confirmLabel'> {
  label: string;
}

export function RemoveButton({ label, ...removal }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { ask, isPending } = useConfirmedWrite({ ...removal, confirmLabel: t('delete') });
  return (
    <Button
      label={label}
      icon="trash-outline"
      variant="text"
      destructive
      loading={isPending}
      onPress={ask}
    />
  );
}
