import type { Hours } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { Tag } from '@/presentation/theme/components/tag';
import { useOpeningText } from '../hooks/useOpeningText';

export function OpeningTag({ hours }: { hours: Hours }): ReactElement {
  const { open, status } = useOpeningText(hours);
  return (
    <Tag
      label={status}
      tone={open ? 'success' : 'muted'}
      icon={open ? 'time-outline' : 'moon-outline'}
    />
  );
}
