import { themedStyles } from '../../hooks/useStyles';
import { space, TOUCH } from '../../styles/theme';

export const useStyles = themedStyles(({ textScale }) => ({
  row: { gap: 0 },
  tick: { width: TOUCH + space.sm, alignSelf: 'stretch' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  untickable: { paddingLeft: space.lg },
  publish: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  all: { flexGrow: 4, flexShrink: 1, flexBasis: 160 * textScale },
}));
