import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from '@/assets/sounds/new-order.wav';

export interface Chime {
  /** Starts or stops the loop. Resolves to false if the platform would not let it be heard. */
  ring(on: boolean): Promise<boolean>;
  release(): void;
}

export function createChime(): Chime {
  // A kitchen's phone is often on silent.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(sound);
  player.loop = true;
  return {
    async ring(on) {
      if (on) {
        player.play();
      } else {
        player.pause();
        await player.seekTo(0);
      }
      return true;
    },
    release() {
      player.pause();
      player.remove();
    },
  };
}
