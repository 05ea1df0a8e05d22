/** The simulated store's purchase sheet, mounted beside the app. */
export function StoreSheet() {
  return null;
}
