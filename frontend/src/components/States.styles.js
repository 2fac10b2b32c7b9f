import { themedStyles } from '../hooks/useStyles';
import { radius, space } from '../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  state: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  skeleton: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { width: 40, height: 40, borderRadius: radius.md, backgroundColor: colors.skeleton },
  bar: { height: 14, borderRadius: radius.sm, backgroundColor: colors.skeleton },
}));
