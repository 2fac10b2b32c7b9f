// Told to close a modal that still has another over it, iOS closes only the upper one. The lower one stays, empty,
// and takes every touch. Nor does it open a modal while one is closing. React Native reports neither for a modal that
// is unmounted, so whatever follows a closing waits for it.
import { Platform } from 'react-native';

const waitOnIos = async (milliseconds) =>
  Platform.OS === 'ios' && new Promise((resolve) => setTimeout(resolve, milliseconds));

/** The app's own sheets and dialogs close without animation. */
export const modalGone = () => waitOnIos(150);

/** The system's pickers answer first, and then slide away. */
export const pickerGone = () => waitOnIos(700);
