import { documentMimeOf, limitProblem } from '#common/files.js';
import { MAX_ATTACHMENTS } from '#common/limits.js';
import { newClientId } from './device/ids';
import { readHead } from './device/localFiles';
import { shrinkPhoto } from './device/pickers';

const refused = (code) => ({ problem: { code } });

const PREPARE = {
  async document(file) {
    const mime = documentMimeOf(await readHead(file, 4));
    return mime ? { ...file, mime } : refused('document_type');
  },
  photo: (file) => shrinkPhoto(file).catch(() => refused('photo_type')),
  video: (file) => file,
  spreadsheet: (file) => file,
};

function prepare(file, accepted) {
  if (accepted.length === MAX_ATTACHMENTS)
    return { problem: { code: 'too_many_files', limit: MAX_ATTACHMENTS } };
  const problem = limitProblem(file);
  return problem ? { problem } : PREPARE[file.purpose](file);
}

/** Sorts chosen files into `accepted`, ready to upload, and `problems` of `{name, code, limit?}`. */
export async function checkPicked(files) {
  const accepted = [];
  const problems = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const file of files) {
    // macOS and iOS give が as か and a separate mark.
    const name = file.name.normalize('NFC');
    const { problem, ...prepared } = await prepare(file, accepted);
    if (problem) problems.push({ ...problem, name });
    else accepted.push({ ...prepared, name, id: newClientId() });
  }
  return { accepted, problems };
}
