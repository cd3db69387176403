/** What the running app needs to know, once the environment has been resolved. */
export interface Settings {
  /** Only reported, so that the app can say that its data is invented. */
  demo: boolean;
  secret: string;
  adminPhones: string[];
  /** Requests a minute from one address. */
  rateLimit: number;
  /** Codes that the whole service sends in an hour to phones with no account. */
  codesPerHour: number;
  /** Unanswered orders that one customer may have. Null sets no limit. */
  waitingOrderLimit: number | null;
  /** The origin at which users reach the service, such as `https://stol.example`. */
  publicUrl?: string;
  /** The SHA-256 fingerprint of the Android app's signing certificate, for its passkeys. */
  androidCertificate?: string;
  /** The addresses and ranges of the proxies whose `X-Forwarded-For` is believed; else loopback. */
  trustedProxies?: string[];
}
