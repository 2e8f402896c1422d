declare const process: { env: { FAREFOLD_SERVER_URL?: string } };

/** The API of `npm run dev`. Android reaches it through `adb reverse`. */
const DEVELOPMENT_SERVER_URL = 'http://127.0.0.1:8000';

/**
 * The API's base URL, inlined by Babel. metro.config.js refuses to build a
 * release bundle unless FAREFOLD_SERVER_URL is an HTTPS URL.
 */
export const serverUrl: string =
  process.env.FAREFOLD_SERVER_URL || DEVELOPMENT_SERVER_URL;
