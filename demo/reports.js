import { shiftMonth, tokyoMonth } from '#common/calendar.js';
import { totalsOf } from '#common/reportTotals.js';
import { transact } from '../backend/app/models/transaction.js';
import { correctReport } from '../backend/app/services/reports/reportAmendments.js';
import { saveDrafts } from '../backend/app/services/reports/reportDrafts.js';
import { publishReports } from '../backend/app/services/reports/reportPublishing.js';
import { generateStatement } from '../backend/app/services/reports/statements.js';
import { newId } from '../backend/app/support/ids.js';
import { ONE_OFFS } from './portfolio.js';

const TAX_MONTHS = [2, 6, 9, 12];

/** A vacant room has stood empty for this many months. */
const VACANT_FOR = 3;

function linesOf(building, month, monthsAgo) {
  const calendarMonth = Number(month.slice(5));
  const line = (category, amount, room, label, memo) => ({
    category,
    amount,
    roomId: building.roomIds[room],
    label,
    memo,
  });
  const paying = building.rooms.filter(([, , , , tenant]) => tenant || monthsAgo > VACANT_FOR);
  const income = [
    ...paying.flatMap(([room, , , rent]) => [
      line('rent', rent, room),
      line('common_fee', building.commonFee, room),
    ]),
    ...(building.parking ? paying.slice(0, 2).map(([room]) => line('parking', building.parking, room)) : []),
  ];
  return [
    ...income,
    line('management_fee', Math.round(totalsOf(income).income * 0.055)),
    line('utilities', 4200 + Math.abs((calendarMonth % 6) - 3) * 730, null, '共用電気代'),
    line('other_expense', 11_000, null, '清掃費'),
    ...(TAX_MONTHS.includes(calendarMonth) ? [line('tax', building.tax, null, '固定資産税')] : []),
    ...(ONE_OFFS[building.code]?.[monthsAgo] ?? []).map((oneOff) => line(...oneOff)),
    ...(building.billed?.[monthsAgo] ?? []),
  ];
}

const contentOf = (lines, month) => ({
  lines,
  remittedAmount: Math.max(0, totalsOf(lines).net),
  remittanceDate: `${shiftMonth(month, 1)}-10`,
});

/** Closes last month for one owner. One month is corrected afterwards. */
export async function closeMonth(ctx, manager, owner, monthsAgo) {
  const month = shiftMonth(tokyoMonth(), -1);
  const drafts = owner.buildings.map((building) => ({
    property: building.property,
    month,
    ...contentOf(linesOf(building, month, monthsAgo), month),
  }));
  const reportIds = (await transact(ctx, (tx) => saveDrafts(tx, manager, drafts))).map(({ id }) => id);
  if (owner.latestIsDraft && monthsAgo === 1) return;
  await publishReports(ctx, manager, { reportIds });
  await Promise.all(reportIds.map((id) => generateStatement(ctx, manager, id)));
  if (monthsAgo !== 4) return;

  const refund = {
    category: 'rent',
    amount: -7600,
    roomId: owner.buildings[0].roomIds[102],
    memo: '断水3日分の返金',
  };
  await correctReport(ctx, manager, reportIds[0], {
    clientId: newId(),
    reason: '102号室への返金が漏れておりました。',
    ...contentOf([...drafts[0].lines, refund], month),
  });
  await generateStatement(ctx, manager, reportIds[0]);
}
