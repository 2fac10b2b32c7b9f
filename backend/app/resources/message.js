export function messageResource(row) {
  const media = row.media ? JSON.parse(row.media) : [];
  return {
    ...row,
    media,
    mediaIds: media.map(({ id }) => id),
    erasedFileIds: row.erasedFileIds ? JSON.parse(row.erasedFileIds) : [],
  };
}
