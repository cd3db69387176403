import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from '@/assets/sounds/new-order.wav';

export interface Chime {
  /** Starts or stops the loop. Fails while the platform will not let it be heard, as during a call. */
  ring(on: boolean): Promise<void>;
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
        if (!player.playing) player.play();
      } else {
        player.pause();
        await player.seekTo(0);
      }
    },
    release() {
      player.pause();
      player.remove();
    },
  };
}
