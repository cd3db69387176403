import type { ReactElement } from 'react';
import { AppText } from './app-text';

interface FieldNoteProps {
  id?: string;
  error?: string;
  hint?: string;
}

/** The line under a control: its error, or else its hint. */
export function FieldNote({ id, error, hint }: FieldNoteProps): ReactElement | null {
  if (error) {
    return (
      <AppText key="error" id={id} role="alert" aria-live="polite" variant="detail" tone="danger">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText id={id} variant="small">
      {hint}
    </AppText>
  ) : null;
}
