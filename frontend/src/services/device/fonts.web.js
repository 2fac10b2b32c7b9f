import { createIconSet } from '@react-native-vector-icons/common';
import { Asset } from 'expo-asset';
import glyphs from '../../../generated/icons.json';

const ICONS = 'MaterialDesignIcons';
const FAMILY = 'BIZ UDPGothic';
const fontFamily = `"${FAMILY}", "Hiragino Sans", "Noto Sans CJK JP", Meiryo, sans-serif`;

const addFont = async (family, asset, weight) =>
  document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { weight }).load());

export const Glyph = createIconSet(glyphs, { postScriptName: ICONS, fontFileName: `${ICONS}.ttf` });

export const JAPANESE_FONT = { regular: { fontFamily }, bold: { fontFamily, fontWeight: '700' } };

export const loadFirstFonts = () => addFont(ICONS, require('../../../generated/icons.ttf'), '400');

/** Nearly 3 MB a weight, so the system's font stands in until these arrive. */
export const loadLaterFonts = () =>
  Promise.all([
    addFont(
      FAMILY,
      require('@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
      '400',
    ),
    addFont(FAMILY, require('@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf'), '700'),
  ]);
