declare module '*.jpg' {
  /** An asset id under Metro and a URL under Vite; expo-image accepts both as `source`. */
  const source: number | string;
  export default source;
}
