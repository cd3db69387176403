import { useSyncExternalStore } from 'react';
import { serverNow } from '@/core/api/server-clock';
import { queryClient } from '@/core/query/query-client';

interface Ticker {
  subscribe(listener: () => void): () => void;
  read(): number;
}

function createTicker(stepMs: number): Ticker {
  const listeners = new Set<() => void>();
  let now = serverNow();
  let stop: (() => void) | undefined;

  function tick(): void {
    now = serverNow();
    listeners.forEach((listener) => listener());
  }

  function start(): () => void {
    const timer = setInterval(tick, stepMs);
    // An answer judged by an earlier time than its own would show a new promotion as not yet begun.
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') tick();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      stop ??= start();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stop?.();
        stop = undefined;
      };
    },
    read() {
      // React reads before it subscribes, and wants the same value from reads that come together.
      if (!stop && Math.abs(serverNow() - now) > 250) now = serverNow();
      return now;
    },
  };
}

const tickers = new Map<number, Ticker>();

function tickerFor(stepMs: number): Ticker {
  const ticker = tickers.get(stepMs) ?? createTicker(stepMs);
  tickers.set(stepMs, ticker);
  return ticker;
}

/** The server's time, renewed every `stepMs`. Components with the same step share one timer. */
export function useNow(stepMs: number): number {
  const { subscribe, read } = tickerFor(stepMs);
  return useSyncExternalStore(subscribe, read);
}

/** Something that follows from the server's time. The component redraws only when it changes. */
export function useFromNow<Value extends string | number | boolean | null>(
  stepMs: number,
  derive: (now: number) => Value,
): Value {
  const { subscribe, read } = tickerFor(stepMs);
  return useSyncExternalStore(subscribe, () => derive(read()));
}
