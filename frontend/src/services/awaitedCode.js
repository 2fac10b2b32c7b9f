// A phone may restart the app, or reload the page, while its user is reading the mail that holds the code.
import { instantIn, MINUTE, nowInstant } from '#common/calendar.js';
import { SIGN_IN_CODE_MINUTES } from '#common/limits.js';
import { deviceStorage } from './device/storage';

const KEY = 'awaitedCode';

export const rememberAwaitedCode = (email) =>
  deviceStorage.write(KEY, { email, until: instantIn(SIGN_IN_CODE_MINUTES * MINUTE) }).catch(() => {});

export const forgetAwaitedCode = () => deviceStorage.remove(KEY);

/** The address to which a code went that can still be entered, or null. */
export async function awaitedCodeEmail() {
  const awaited = await deviceStorage.read(KEY);
  if (awaited?.until > nowInstant()) return awaited.email;
  await forgetAwaitedCode();
  return null;
}
