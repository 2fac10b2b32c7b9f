import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

// Real-world files that are not part of the project. Tests that read them run where the folder is present.
const FOLDER = new URL('../../../../shared/samples/', import.meta.url);

export const withSamples = { skip: !fs.existsSync(FOLDER) && 'the sample files are not present' };
export const samplePath = (name) => fileURLToPath(new URL(name, FOLDER));
export const readSample = (name) => fs.readFileSync(samplePath(name));
