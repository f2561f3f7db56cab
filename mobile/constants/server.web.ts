/** The web build is served by its own server. */
export const serverUrl: string | undefined = window.location.origin;
