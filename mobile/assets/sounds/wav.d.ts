declare module '*.wav' {
  /** The bundler's handle on the file. */
  const asset: number;
  export default asset;
}
