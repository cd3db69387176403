import type { OrderProgress } from '@yuzhny-stol/contract';

export interface PushMessage extends OrderProgress {
  /** The order has moved to `status`. */
  moved: boolean;
  /** The venue has moved the order's expected time to `dueAt`. */
  delayed: boolean;
}

/** All that the app knows of push. A vendor's version would implement this and nothing more. */
export interface PushChannel {
  /** Tells the server where this device is reached. */
  register(token: string): Promise<void>;
  /** Calls the handler once for each message. Returns how to stop. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
