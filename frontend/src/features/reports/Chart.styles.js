import { themedStyles } from '../../hooks/useStyles';
import { radius, space } from '../../styles/theme';

export const PLOT_HEIGHT = 190;

export const useStyles = themedStyles(({ colors }) => ({
  plot: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  months: { flexDirection: 'row' },
  month: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: PLOT_HEIGHT, borderRadius: radius.sm },
  banded: { backgroundColor: colors.page },
  chosen: { backgroundColor: colors.tint },
  mark: { height: 18, justifyContent: 'center' },
  swatch: { width: 14, height: 14, borderRadius: 3 },
  legend: { columnGap: space.md, justifyContent: 'center' },
}));
