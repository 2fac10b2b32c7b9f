export function messageResource(row) {
  const media = row.media ? JSON.parse(row.media) : [];
  return {
    mediaIds: media.map(({ id }) => id),
    ...row,
    media,
    erasedFileIds: row.erasedFileIds ? JSON.parse(row.erasedFileIds) : [],
  };
}
