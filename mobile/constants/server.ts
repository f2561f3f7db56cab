/** Fixed when the app is built or started. Undefined when nobody has set it. */
export const serverUrl: string | undefined =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || undefined;
