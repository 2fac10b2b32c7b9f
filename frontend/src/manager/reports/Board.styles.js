import { themedStyles } from '../../hooks/useStyles';
import { space, TOUCH } from '../../styles/theme';

export const useStyles = themedStyles(({ textScale }) => ({
  month: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  search: { flexGrow: 3, flexShrink: 1, flexBasis: 280 },
  statuses: { flexGrow: 1, flexShrink: 1, flexBasis: 420 },
  row: { gap: 0 },
  tick: { width: TOUCH + space.sm, alignSelf: 'stretch' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  untickable: { paddingLeft: space.lg },
  headings: {
    paddingLeft: TOUCH + space.sm,
    paddingRight: space.sm + 24 + space.md,
    marginBottom: -space.sm,
  },
  name: { flex: 3, minWidth: 0 },
  owner: { flex: 2, minWidth: 0 },
  status: { width: 120 * textScale },
  figure: { width: 135 * textScale },
  publish: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  all: { flexGrow: 4, flexShrink: 1, flexBasis: 170 * textScale },
}));
