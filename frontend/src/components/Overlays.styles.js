import { themedStyles } from '../hooks/useStyles';
import { radius, space } from '../styles/theme';

export const useStyles = themedStyles(({ colors, shadow }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '90%',
    backgroundColor: colors.surface,
    borderRadius: radius.dialog,
  },
  sheet: {
    width: '100%',
    maxWidth: 640,
    maxHeight: '90%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  floating: { borderBottomLeftRadius: radius.dialog, borderBottomRightRadius: radius.dialog },
  tall: { height: '90%' },
  fill: { flex: 1 },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { padding: space.lg, gap: space.md },
  footer: { padding: space.lg, gap: space.sm, borderTopWidth: 1, borderColor: colors.border },
  toast: {
    width: '92%',
    maxWidth: 480,
    boxShadow: shadow,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
}));
