import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';

interface ToolCardProps extends ComponentProps<typeof Card> {
  title: string;
  hint: string;
}

export function ToolCard({ title, hint, children, ...card }: ToolCardProps): ReactElement {
  return (
    <Card {...card}>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="detail" tone="muted">
        {hint}
      </AppText>
      {children}
    </Card>
  );
}
