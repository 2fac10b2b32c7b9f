import { themedStyles } from '../../hooks/useStyles';
import { space, TOUCH } from '../../styles/theme';

const share = (flexGrow, flexBasis) => ({ flexGrow, flexShrink: 1, flexBasis, minWidth: 0 });

export const useStyles = themedStyles(({ textScale }) => ({
  line: { paddingHorizontal: space.md, paddingVertical: space.sm },
  openLine: { paddingHorizontal: space.md, paddingBottom: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  headings: { paddingRight: space.md + TOUCH + space.sm },
  direction: { width: 76 * textScale },
  fieldHigh: { minHeight: TOUCH },
  removal: { alignSelf: 'flex-end' },
  category: share(3, 150 * textScale),
  roomId: share(2, 160 * textScale),
  amount: share(2, 150 * textScale),
  label: share(3, 130 * textScale),
  memo: share(5, 170 * textScale),

  fill: { flex: 1, minWidth: 0 },
  controls: { justifyContent: 'flex-end' },
  shrink: { flexShrink: 1 },
  pushedRight: { marginLeft: 'auto' },
}));
