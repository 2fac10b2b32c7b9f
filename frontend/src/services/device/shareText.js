import { Share } from 'react-native';

/** Whether `shareText` copies, as a browser does, in place of opening the share sheet. */
export const SHARES_BY_COPYING = false;

export const shareText = (message) => Share.share({ message });
