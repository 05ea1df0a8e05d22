declare module 'cities1000' {
  /** The path of GeoNames' tab-separated `cities1000.txt`, and the names of its columns. */
  const gazetteer: { file: string; fields: string[] };
  export default gazetteer;
}
