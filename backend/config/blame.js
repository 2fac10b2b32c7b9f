/** An error handler that throws again with `problem` in front, which names the setting at fault. */
export const blame = (problem) => (cause) => {
  throw new Error(`${problem} (${cause.message || cause.code})`, { cause });
};
