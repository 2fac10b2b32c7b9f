import { themedStyles } from '../../hooks/useStyles';
import { space } from '../../styles/theme';

export const useStyles = themedStyles(({ textScale }) => ({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  pushedRight: { marginLeft: 'auto' },
  answer: { width: 380 * textScale },
  figure: { width: 150 * textScale },
  month: { width: 140 * textScale },
  place: { width: 110 * textScale },
  chevron: { width: 24 },
  headings: { paddingHorizontal: space.lg },
  line: { paddingVertical: space.sm },
  lines: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  deskButton: { minWidth: 280 },
}));
