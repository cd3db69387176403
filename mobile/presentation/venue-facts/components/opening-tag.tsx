import type { Schedule } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { Tag } from '@/presentation/theme/components/tag';
import { useOpeningText } from '../hooks/useOpeningText';

export function OpeningTag({ venue }: { venue: Schedule }): ReactElement {
  const { open, status } = useOpeningText(venue);
  return (
    <Tag
      label={status}
      tone={open ? 'success' : 'muted'}
      icon={open ? 'time-outline' : 'moon-outline'}
    />
  );
}
