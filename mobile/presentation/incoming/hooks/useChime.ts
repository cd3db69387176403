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
      chime.current?.ring(ringing).then(
        () => useSound.setState({ blocked: false }),
        () => useSound.setState({ blocked: true }),
      );
    }
    useSound.setState({ unblock: apply });
    apply();
    // A phone call stops the loop, and a tap lifts a browser's block. Neither says when it is over.
    const timer = setInterval(() => (ringing || useSound.getState().blocked) && apply(), SECOND);
    return () => clearInterval(timer);
  }, [ringing]);
}
