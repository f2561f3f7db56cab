const given = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');

/** Fixed when the app is built or started. Undefined when nobody has set it, and for plain HTTP in a release build. */
export const serverUrl: string | undefined =
  given && (__DEV__ || /^https:\/\//i.test(given)) ? given : undefined;
