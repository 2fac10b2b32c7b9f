import { themedStyles } from '../../hooks/useStyles';
import { radius, space } from '../../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 8,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  filled: { height: '100%', backgroundColor: colors.income },
}));
