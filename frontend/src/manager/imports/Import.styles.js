import { themedStyles } from '../../hooks/useStyles';
import { space } from '../../styles/theme';

export const useStyles = themedStyles(({ textScale }) => ({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  pushedRight: { marginLeft: 'auto' },
  answer: { width: 380 * textScale },
  choices: { maxWidth: 640 * textScale },
  place: { width: 110 * textScale },
  line: { paddingVertical: space.sm },
  lines: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  deskButton: { minWidth: 280 },
}));
