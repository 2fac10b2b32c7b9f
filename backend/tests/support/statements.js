// The worked example's company and statement, in a form that tests can vary.
import { stringify } from 'csv-stringify/sync';
import { fileBody } from './client.js';
import { addProperty } from './records.js';

export const HEADINGS = ['物件名', '号室', '年月', '項目', '金額', '備考'];
export const LINES = [
  ['さくらハイツ', '101', '2025-03', '家賃', '80000', ''],
  ['さくらハイツ', '101', '2025-03', '共益費', '5000', ''],
  ['さくらハイツ', '102', '2025-03', '家賃', '70000', ''],
  ['さくらハイツ', '102', '2025-03', '家賃', '-10000', '返金'],
  ['さくらハイツ', '102', '2025-03', '礼金', '70000', ''],
  ['さくらハイツ', '', '2025-03', '管理手数料', '8250', ''],
  ['さくらハイツ', '', '2025-03', '修繕費', '33000', '階段灯'],
  ['メゾン髙橋', '201', '2025-03', '家賃', '100000', ''],
  ['メゾン髙橋', '', '2025-03', '修繕費', '250000', '給湯器'],
];

/** As `figuresOf` gives them. */
export const WORKED_EXAMPLE = [
  ['さくらハイツ', '2025-03', 215000, 41250, 173750],
  ['メゾン髙橋', '2025-03', 100000, 250000, -150000],
];

export const SAMPLE_STATEMENTS = ['plain.csv', 'excel-cp932.csv', 'two-amount-columns.csv', 'rent-roll.xlsx'];

export const figuresOf = ({ reports }) =>
  reports.map(({ propertyName, month, income, expense, net }) => [propertyName, month, income, expense, net]);

export const csv = (rows, options) => stringify(rows, options);

export async function addExampleCompany(server) {
  const manager = await server.addManager();
  const owner = await server.addOwner(manager);
  const sakura = await addProperty(manager, owner, 'さくらハイツ', ['101', '102', '103']);
  const maison = await addProperty(manager, owner, 'メゾン髙橋', ['201']);

  /** `file` is bytes, text, or the rows of a CSV file. */
  const bodyOf = (file, fields) => fileBody(Array.isArray(file) ? csv(file) : file, '収支.csv', fields);
  return {
    manager,
    owner,
    sakura,
    maison,
    preview: (file, fields) => manager.post('/reports/imports', bodyOf(file, fields)),
    tryPreview: (file) => manager.request('POST', '/reports/imports', bodyOf(file)),
    commit: ({ id }, body) => manager.post(`/reports/imports/${id}/commit`, body),

    /** Answers a preview's questions in order. */
    answer: ({ id, questions }, answers, more) =>
      manager.post(`/reports/imports/${id}/answers`, {
        answers: Object.fromEntries(answers.map((answer, index) => [questions[index].key, answer])),
        ...more,
      }),
  };
}
