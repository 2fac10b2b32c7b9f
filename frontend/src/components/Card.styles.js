import { themedStyles } from '../hooks/useStyles';
import { radius, space } from '../styles/theme';

export const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow,
  },
  padded: { padding: space.lg, gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fact: { columnGap: space.lg },
  // A value that drops below its label keeps to the right, like the others.
  value: { flexShrink: 1, maxWidth: '100%', marginLeft: 'auto' },
  shrink: { flexShrink: 1 },
}));
