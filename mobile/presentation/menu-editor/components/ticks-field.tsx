import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/presentation/theme/components/button';
import { PickerField } from '@/presentation/theme/components/picker-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tw } from '@/presentation/theme/lib/tailwind';

interface TicksFieldProps {
  label: string;
  /** What is ticked, in words. */
  shown: string;
  /** The ticks, which take effect at once. */
  children: ReactNode;
}

/** Looks like a text field, and opens a sheet in which several things are ticked. */
export function TicksField({ label, shown, children }: TicksFieldProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <PickerField label={label} shown={shown} onPress={() => setOpen(true)}>
      <Sheet
        open={open}
        onClose={close}
        title={label}
        footer={<Button label={t('done')} size="large" onPress={close} style={tw`flex-1`} />}
      >
        {children}
      </Sheet>
    </PickerField>
  );
}
