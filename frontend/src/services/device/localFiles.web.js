export const readBytes = async ({ blob }) => new Uint8Array(await blob.arrayBuffer());

export const readHead = ({ blob }, length) => readBytes({ blob: blob.slice(0, length) });

export const readBase64 = ({ blob }) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
