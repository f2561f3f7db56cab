/** The state of the phone's native side, for tests to set and read. */
export const phone = {
  cache: new Map<string, string>(),
  keychain: new Map<string, string>(),
  cameraAllowed: true,
  noticesAllowed: true,
  fingerMatches: true,
  /** Set while a camera is on screen. */
  showToCamera: undefined as ((text: string) => void) | undefined,
};

beforeEach(() => {
  phone.keychain.clear();
  phone.cache.clear();
  phone.cameraAllowed = true;
  phone.noticesAllowed = true;
  phone.fingerMatches = true;
});
