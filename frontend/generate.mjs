// Writes generated/, which the app imports. Each file in generators/ makes one part of it.
import fs from 'node:fs/promises';

const output = new URL('./generated/', import.meta.url);
const generators = new URL('./generators/', import.meta.url);

await fs.mkdir(output, { recursive: true });
await Promise.all(
  (await fs.readdir(generators)).map(async (file) =>
    (await import(new URL(file, generators))).default(output),
  ),
);
