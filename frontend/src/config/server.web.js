export const ASKS_FOR_SERVER = false;

/** The web build talks to the server that served it. */
export const serverUrl = () => window.location.origin;
