import { api } from './api';
import { uploadFile } from './device/upload';

const IMPORTS = '/reports/imports';

export const TEMPLATE_PATH = `${IMPORTS}/template`;

/** The largest files take longer to read and save than any other call may. */
const PATIENT = { timeout: 0 };

export const uploadImport = (file) => uploadFile(IMPORTS, file, {});

/** Resolves to a new preview. */
export const answerImport = (id, body) => api.post(`${IMPORTS}/${id}/answers`, body, PATIENT);
export const commitImport = (id, add) => api.post(`${IMPORTS}/${id}/commit`, { add }, PATIENT);
export const fetchImportedReport = (id, position) => api.get(`${IMPORTS}/${id}/reports/${position}`);

export const fetchRememberedAnswers = async () => (await api.get(`${IMPORTS}/answers`)).items;
export const forgetAnswer = (key) => api.delete(`${IMPORTS}/answers/${key}`);
