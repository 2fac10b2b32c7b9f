import { themedStyles } from '../../hooks/useStyles';
import { radius, space, TOUCH } from '../../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  header: { marginBottom: space.md },
  row: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  afterTick: { paddingLeft: 0 },
  tick: { width: TOUCH + space.sm, flexDirection: 'row' },
  chevron: { width: 24 },
}));
