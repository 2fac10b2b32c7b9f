import { themedStyles } from '../../hooks/useStyles';
import { radius, space } from '../../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  shrink: { flexShrink: 1 },
  figure: { flexGrow: 1 },
  amount: {
    backgroundColor: colors.page,
    borderRadius: radius.sm,
    padding: space.md,
    marginVertical: space.xs,
  },
  search: { flexGrow: 12, flexBasis: 280 },
  filter: {
    flexGrow: 1,
    flexBasis: '22%',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    borderRadius: radius.md,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  filterWide: {
    flexShrink: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  lineBadges: { width: '26%' },
  lineCell: { width: '14%' },
  filterChosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  rail: { alignItems: 'center' },
  railLine: { flex: 1, width: 2, backgroundColor: colors.border },
  event: { paddingTop: space.xs },
  eventAbove: { paddingBottom: space.lg },
  quote: { borderLeftWidth: 3, borderColor: colors.border, paddingLeft: space.md },
}));
