import { themedStyles } from '../../hooks/useStyles';
import { space } from '../../styles/theme';

export const useStyles = themedStyles(() => ({
  part: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  file: { gap: space.md, paddingVertical: space.md },
  folder: { paddingVertical: space.xs },
  fill: { flex: 1 },
}));
