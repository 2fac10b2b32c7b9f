import { loadAsync } from 'expo-font';

export { MaterialDesignIcons as Glyph } from '@react-native-vector-icons/material-design-icons';

/** BIZ UDPGothic is drawn for older eyes. English uses the system font. */
export const JAPANESE_FONT = {
  regular: { fontFamily: 'BIZUDPGothic-Regular' },
  bold: { fontFamily: 'BIZUDPGothic-Bold' },
};

/** What the first screen waits for. */
export const loadFirstFonts = () =>
  loadAsync({
    [JAPANESE_FONT.regular
      .fontFamily]: require('@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
    [JAPANESE_FONT.bold
      .fontFamily]: require('@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf'),
  });

/** A phone has them all from the start. */
export const loadLaterFonts = async () => {};
