import { themedStyles } from '../../hooks/useStyles';
import { fontSize, radius, space } from '../../styles/theme';

export const PLOT_HEIGHT = 190;

// Twelve columns cannot grow with the text size. The same figures open as a list, which does.
export const LABEL_SIZE = fontSize.caption;

export const useStyles = themedStyles(({ colors }) => ({
  plot: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  months: { flexDirection: 'row' },
  month: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: PLOT_HEIGHT, borderRadius: radius.sm },
  banded: { backgroundColor: colors.page },
  chosen: { backgroundColor: colors.tint },
  // In the system's font, since the Japanese font's wide digits run 10, 11 and 12 together on a small phone.
  label: { fontSize: LABEL_SIZE, lineHeight: 20, color: colors.secondary },
  chosenLabel: { fontWeight: '700', color: colors.text },
  mark: { height: 18, justifyContent: 'center' },
  swatch: { width: 14, height: 14, borderRadius: 3 },
  legend: { columnGap: space.md, justifyContent: 'center' },
}));
