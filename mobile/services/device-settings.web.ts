/** No page may open the browser's settings. */
export async function openDeviceSettings(): Promise<boolean> {
  return false;
}
