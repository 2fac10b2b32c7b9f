import { themedStyles } from '../../hooks/useStyles';
import { space } from '../../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  notice: { margin: space.sm },
  panel: {
    flexGrow: 0,
    width: 360,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  details: { padding: space.lg, gap: space.lg },
}));
