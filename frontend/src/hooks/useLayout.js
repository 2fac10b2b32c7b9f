import { useWindowDimensions } from 'react-native';
import { useTheme } from '../contexts/PreferencesContext';
import { DESK_WIDTH } from '../styles/theme';

export const MAX_TEXT_SCALE = 2;

/** `desk`: wide enough for tables. `cramped`: so little room for the text's size that rows should stack. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(MAX_TEXT_SCALE, fontScale * useTheme().textScale);
  return { width, scale, desk: width / scale >= DESK_WIDTH, cramped: width / scale < 300 };
}
