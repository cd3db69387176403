import { act, renderHook } from '@testing-library/react-native';
import { SECOND } from '@yuzhny-stol/contract';
import { Platform } from 'react-native';
import { useSound } from '../store/useSound';
import { useChime } from './useChime';

let mockOnCall = false;
const mockPlayer = {
  playing: false,
  play() {
    // During a call iOS cannot activate the audio session, and Android is denied the focus.
    if (mockOnCall && Platform.OS === 'ios') throw new Error('Session activation failed');
    this.playing = !mockOnCall;
  },
  pause() {
    this.playing = false;
  },
  seekTo: jest.fn(),
  remove: jest.fn(),
};
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function takeCall() {
  mockOnCall = true;
  mockPlayer.pause();
  await pass(30 * SECOND);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([true, false])(
  'after a phone call, with an order still waiting: rings %s',
  async (waits) => {
    mockOnCall = false;
    const { rerender } = renderHook(useChime, { initialProps: true });
    expect(mockPlayer.playing).toBe(true);

    await takeCall();
    expect(mockPlayer.playing).toBe(false);
    rerender(waits);
    mockOnCall = false;
    await pass(SECOND);

    expect(mockPlayer.playing).toBe(waits);
    expect(useSound.getState().blocked).toBe(false);
  },
);
