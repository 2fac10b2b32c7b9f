/* global PDF_RESOURCES */

export function bytesOf(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
}

class EmbeddedFiles {
  fetch = async ({ filename }) => bytesOf(PDF_RESOURCES[filename]);
}

class EmbeddedCMaps {
  fetch = async ({ name }) => ({ cMapData: bytesOf(PDF_RESOURCES[`${name}.bcmap`]), isCompressed: true });
}

/** Options that make pdf.js read its character maps, fonts and image decoders from the page itself. */
export const EMBEDDED = {
  useWorkerFetch: false,
  CMapReaderFactory: EmbeddedCMaps,
  StandardFontDataFactory: EmbeddedFiles,
  WasmFactory: EmbeddedFiles,
};
