/** AppState reports this as a return to the foreground, when the app rereads the device's state. */
export function simulateForegroundEvent(appDocument: Document): void {
  appDocument.dispatchEvent(new Event('visibilitychange'));
}
