import { themedStyles } from '../../hooks/useStyles';
import { radius, space, TOUCH } from '../../styles/theme';

export const useStyles = themedStyles(({ colors }) => {
  const band = {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  };
  return {
    panes: { flex: 1, flexDirection: 'row' },
    listPane: {
      width: '34%',
      backgroundColor: colors.surface,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    threadPane: { flex: 1, justifyContent: 'center' },
    bar: band,
    list: { paddingBottom: space.xxl },
    row: { ...band, flexDirection: 'row', alignItems: 'center', gap: space.md },
    chosen: { backgroundColor: colors.tint },
    avatar: {
      width: TOUCH,
      height: TOUCH,
      borderRadius: radius.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.tint,
    },
    chosenAvatar: { backgroundColor: colors.surface },
    fill: { flex: 1 },
  };
});
