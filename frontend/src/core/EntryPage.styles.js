import { themedStyles } from '../hooks/useStyles';
import { fontSize, radius, space } from '../styles/theme';

export const useStyles = themedStyles(({ colors, font, textScale }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  banner: {
    alignItems: 'center',
    gap: space.sm,
    backgroundColor: colors.brand,
    paddingHorizontal: space.lg,
    paddingBottom: 64,
  },
  body: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.lg, marginTop: -40 },
  card: { borderRadius: radius.dialog, gap: space.lg },
  roomy: { padding: space.xl },
  code: {
    ...font.bold,
    fontSize: Math.max(24, fontSize.body * textScale),
    letterSpacing: 2,
    textAlign: 'center',
  },
}));
