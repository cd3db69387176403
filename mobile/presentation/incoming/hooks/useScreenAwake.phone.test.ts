import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useScreenAwake } from './useScreenAwake';

const mockLocks = new Set<string>();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockLocks.add(tag),
  deactivateKeepAwake: async (tag: string) => mockLocks.delete(tag),
}));

test("an operator's screen stays on whenever the app is in front", () => {
  const { unmount } = renderHook(useScreenAwake);
  for (const inFront of [true, false, true]) {
    act(() => focusManager.setFocused(inFront));
    expect(mockLocks.size).toBe(Number(inFront));
  }
  unmount();
  expect(mockLocks.size).toBe(0);
});
