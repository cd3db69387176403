import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';
import { VenueSwitcher } from './venue-switcher';
import { WriteButton } from './write-button';

interface VenueListScreenProps {
  title: string;
  mainButton: ComponentProps<typeof WriteButton>;
  children: ReactNode;
}

/** Frames a list that belongs to one of the operator's venues. */
export function VenueListScreen({
  title,
  mainButton,
  children,
}: VenueListScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      back
      scroll={false}
      toolbar={<VenueSwitcher />}
      footer={<WriteButton {...mainButton} />}
    >
      {children}
    </Screen>
  );
}
