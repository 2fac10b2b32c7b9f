export const readBytes = async ({ blob }) => new Uint8Array(await blob.arrayBuffer());

export const readHead = ({ blob }, length) => readBytes({ blob: blob.slice(0, length) });
