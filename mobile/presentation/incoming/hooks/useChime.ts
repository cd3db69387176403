import { SECOND } from '@yuzhny-stol/contract';
import { useEffect, useRef } from 'react';
import { createChime, type Chime } from '@/helpers/adapters/chime';
import { useSound } from '../store/useSound';

/** Loops the sound for as long as `ringing`, and tells `useSound` whether it can be heard. */
export function useChime(ringing: boolean): void {
  const chime = useRef<Chime>(null);

  useEffect(() => {
    const created = createChime();
    chime.current = created;
    return () => created.release();
  }, []);

  useEffect(() => {
    function apply(): void {
      void chime.current?.ring(ringing).then((audible) => useSound.setState({ blocked: !audible }));
    }
    useSound.setState({ unblock: apply });
    apply();
    // A tap anywhere lifts most browsers' block, and they do not say so.
    const timer = setInterval(() => useSound.getState().blocked && apply(), SECOND);
    return () => clearInterval(timer);
  }, [ringing]);
}
