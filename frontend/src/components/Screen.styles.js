import { themedStyles } from '../hooks/useStyles';
import { HEADER_HEIGHT, space } from '../styles/theme';

export const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.brand,
    paddingHorizontal: space.xs,
  },
  actions: { flexDirection: 'row' },
  longTitles: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  titles: { flex: 1, minHeight: HEADER_HEIGHT, justifyContent: 'center', paddingVertical: space.xs },
  width: { width: '100%', alignSelf: 'center' },
  body: { flex: 1 },
  content: { padding: space.lg, paddingBottom: space.xxl + space.lg, gap: space.lg },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  toolbar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  // Clear of the raised centre tab.
  aboveTabs: { paddingBottom: space.lg },
}));
