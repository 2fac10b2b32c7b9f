const share = (flexGrow, flexBasis) => ({ flexGrow, flexShrink: 1, flexBasis });

/** The widths of what a list's toolbar holds, in a wrapping Row. */
export const toolbar = {
  buttons: share(1, 'auto'),
  choice: share(1, 280),
  search: share(3, 280),
  filter: share(20, 420),
};
