import { themedStyles } from '../../hooks/useStyles';
import { radius, space } from '../../styles/theme';

export const useStyles = themedStyles(({ colors, tones }) => ({
  shrink: { flexShrink: 1 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  end: { marginLeft: 'auto' },
  toEnd: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  padded: { padding: space.lg },
  snug: { padding: space.sm },
  hero: { borderRadius: radius.lg, gap: space.md },
  tile: { flexGrow: 1, borderRadius: radius.lg, padding: space.md },
  income: { backgroundColor: tones.green.fill },
  expense: { backgroundColor: tones.amber.fill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.md,
  },
  figures: { columnGap: space.md },
  trailing: { width: 24 },
  lines: { backgroundColor: colors.page, margin: space.sm, marginTop: 0, borderRadius: radius.sm },
  underRow: {
    paddingHorizontal: space.lg,
    marginTop: -space.md,
    paddingBottom: space.xs,
    alignItems: 'flex-start',
  },
  band: { borderTopLeftRadius: radius.md - 1, borderTopRightRadius: radius.md - 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  underlined: { textDecorationLine: 'underline', flexShrink: 1 },
  field: { flexGrow: 1, flexShrink: 1 },
}));
