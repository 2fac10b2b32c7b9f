import { addProperty, draftReport, publishReport } from './records.js';

export const EXAMPLE_MONTH = '2025-03';

/** Three properties in one month: two published, and a third that was published the month before. */
export async function addWorkedExample(manager, owner) {
  const sakura = await addProperty(manager, owner, 'さくらハイツ', ['101', '102', '103']);
  const maison = await addProperty(manager, owner, 'メゾン髙橋', ['201']);
  const third = await addProperty(manager, owner, 'コーポ青葉');
  const { rooms } = sakura;
  const report = await publishReport(manager, sakura, EXAMPLE_MONTH, [
    ['rent', 80000, rooms[101]],
    ['common_fee', 5000, rooms[101]],
    ['rent', 70000, rooms[102]],
    ['rent', -10000, rooms[102], { label: '家賃返金', memo: '日割り精算' }],
    ['other_income', 70000, rooms[102], { label: '礼金' }],
    ['management_fee', 8250],
    ['repair', 33000],
  ]);
  await publishReport(manager, maison, EXAMPLE_MONTH, [
    ['rent', 100000, maison.rooms[201]],
    ['repair', 250000, maison.rooms[201]],
  ]);
  await publishReport(manager, third, '2025-02', [['rent', 60000]]);
  const draft = await draftReport(manager, third, EXAMPLE_MONTH, [['rent', 999999]]);
  return { sakura, maison, third, report, draft };
}
