import { themedStyles } from '../../hooks/useStyles';
import { contentWidth, radius, space, TOUCH } from '../../styles/theme';

const COVER = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const useStyles = themedStyles(({ colors, shadow }) => ({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  page: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.brand, paddingHorizontal: space.xs },
  title: { flex: 1, marginVertical: space.lg, marginRight: TOUCH + space.sm },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
  video: { ...COVER, width: '100%', height: '100%', backgroundColor: colors.border },
  cover: { ...COVER, backgroundColor: colors.page },
  padded: {
    width: '100%',
    maxWidth: contentWidth.normal,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
  actions: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  zoomBar: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  thumb: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.border,
  },
  picture: COVER,
  duration: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
