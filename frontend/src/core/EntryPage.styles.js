import { themedStyles } from '../hooks/useStyles';
import { radius, space } from '../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  banner: {
    alignItems: 'center',
    gap: space.sm,
    backgroundColor: colors.brand,
    paddingHorizontal: space.lg,
    paddingBottom: 64,
  },
  body: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.lg, marginTop: -40 },
  card: { borderRadius: radius.dialog, padding: space.xl, gap: space.lg },
}));
