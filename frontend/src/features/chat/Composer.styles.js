import { Platform } from 'react-native';
import { themedStyles } from '../../hooks/useStyles';
import { fontSize, radius, space, TOUCH } from '../../styles/theme';

export const useStyles = themedStyles(({ colors, textScale }) => ({
  composer: {
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  // Clear of the raised centre tab.
  aboveTabs: { paddingBottom: space.xl + space.xs },
  fill: { flex: 1 },
  quoted: { paddingLeft: space.xs },
  field: { flex: 1, marginRight: space.xs },
  // A phone's field grows with its text unasked.
  input: {
    minHeight: TOUCH - 2,
    maxHeight: 160,
    lineHeight: Math.round(fontSize.body * textScale * 1.4),
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  send: { borderRadius: radius.pill, backgroundColor: colors.brand },
  tray: { gap: space.sm, paddingHorizontal: space.xs },
  picked: { gap: 0, borderRadius: radius.md, backgroundColor: colors.pressed },
}));
