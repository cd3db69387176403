import { SECOND } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

/** Code that a browser downloads apart from the first screen. A phone has all of it from the start. */
export interface Chunk<Code> {
  state: StoreApi<{ code?: Code; failed?: boolean }>;
  /** Resolves to nothing if the download fails. It is tried again at the next call. */
  load(): Promise<Code | undefined>;
}

export function bundledChunk<Code>(code: Code): Chunk<Code> {
  return { state: createStore(() => ({ code })), load: async () => code };
}

/** Not `React.lazy`, which keeps a failure for good, and holds back even loaded code for 300 ms. */
export function downloadedChunk<Code>(download: () => Promise<Code>): Chunk<Code> {
  const state: Chunk<Code>['state'] = createStore(() => ({}));
  return {
    state,
    async load() {
      const code = state.getState().code ?? (await download().catch(() => undefined));
      state.setState({ code, failed: !code });
      return code;
    },
  };
}

const RETRY_EVERY = 5 * SECOND;

/** The chunk's code once it is here. It is fetched when `wanted`, again and again until it comes. */
export function useChunk<Code>(chunk: Chunk<Code>, wanted = true): Code | undefined {
  const online = useOnline();
  const code = useStore(chunk.state, (state) => state.code);
  useEffect(() => {
    if (!wanted || code) return;
    void chunk.load();
    // Some code has no screen to offer a retry on, such as that which rings for an order.
    const retries = setInterval(() => chunk.state.getState().failed && chunk.load(), RETRY_EVERY);
    return () => clearInterval(retries);
  }, [chunk, wanted, code, online]);
  return code;
}
