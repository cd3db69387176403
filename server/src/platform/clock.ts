/** Epoch milliseconds. Passed in, so that tests and the demo's history can set the time. */
export type Clock = () => number;
