import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { recheckConnection } from '@/core/api/connection';

/** Stale answers are renewed, and polling resumes, when the app comes back to the front. */
export function watchAppFocus(): void {
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckConnection();
  });
}
