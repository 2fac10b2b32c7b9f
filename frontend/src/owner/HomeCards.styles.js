import { themedStyles } from '../hooks/useStyles';
import { radius, space } from '../styles/theme';

export const useStyles = themedStyles(() => ({
  count: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  latest: { gap: space.md, borderRadius: radius.lg },
  grow: { flex: 1 },
}));
