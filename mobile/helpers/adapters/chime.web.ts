import { Asset } from 'expo-asset';
import sound from '@/assets/sounds/new-order.wav';
import type { Chime } from './chime';

/** expo-audio drops the promise of `play`, which is the browser's only word that sound is blocked. */
export function createChime(): Chime {
  const audio = new Audio(Asset.fromModule(sound).uri);
  audio.loop = true;
  return {
    ring(on) {
      // Played even to fall silent, so that a block is known before an order depends on the sound.
      const attempt = audio.play();
      if (!on) {
        audio.pause();
        audio.currentTime = 0;
      }
      return attempt.catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
      });
    },
    release: () => audio.pause(),
  };
}
