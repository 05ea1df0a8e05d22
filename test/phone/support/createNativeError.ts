/** The error with which React Native rejects a native module's promise. */
export function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}
