import { themedStyles } from '../hooks/useStyles';
import { radius, space, TOUCH } from '../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.brandText },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.danger },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  iconButton: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
}));
