import { indexBy } from '#common/collections.js';
import { formatDay, formatInstantDay, formatMonth } from '#common/format.js';
import { directionOf, DIRECTIONS, FIGURES } from '#common/reportTotals.js';
import { formatYen } from '#common/yen.js';
import { translator } from '../support/translate.js';

function lineTable(t, direction, { report, rooms, lines }) {
  const roomsById = indexBy(rooms);
  const rows = lines
    .filter(({ category }) => directionOf(category) === direction)
    .map(({ category, roomId, label, memo, amount }) => ({
      cells: [
        t(`terms.category.${category}`),
        roomsById.get(roomId)?.label ?? t('terms.wholeBuilding'),
        [label, memo].filter(Boolean).join('\n'),
        formatYen(amount),
      ],
    }));
  return {
    columns: [
      { title: t('statement.category'), width: 100 },
      { title: t('statement.room'), width: 90 },
      { title: t('statement.details') },
      { title: t('statement.amount'), width: 105, right: true },
    ],
    rows: [...rows, { bold: true, cells: [t('statement.total'), '', '', formatYen(report[direction])] }],
  };
}

/** The title and blocks of a report's statement, in its owner's language. */
export function layOutStatement(content) {
  const { report } = content;
  const language = report.language ?? 'ja';
  const t = translator(language);
  const section = (heading, text) => (text ? [{ heading: t(heading) }, { text }] : []);
  const facts = {
    owner: t('statement.addressee', { name: report.ownerName }),
    property: report.propertyName,
    address: report.addressText,
    company: report.companyName,
    issued: formatInstantDay(report.publishedAt, language),
    remittedAmount: report.remittedAmount !== null && formatYen(report.remittedAmount),
    remittanceDate: report.remittanceDate && formatDay(report.remittanceDate, language),
  };
  return {
    title: t(report.revision > 1 ? 'statement.correctedTitle' : 'statement.title', {
      month: formatMonth(report.month, language),
      property: report.propertyName,
      number: report.revision - 1,
    }),
    blocks: [
      {
        facts: Object.entries(facts)
          .filter(([, value]) => value)
          .map(([name, value]) => [t(`statement.${name}`), value]),
      },
      {
        columns: FIGURES.map((total) => ({ title: t(`terms.${total}`), right: true })),
        rows: [
          {
            bold: true,
            cells: [report.income, report.expense, report.income - report.expense].map(formatYen),
          },
        ],
      },
      ...section('statement.reason', report.correctionReason),
      ...DIRECTIONS.flatMap((direction) => [
        { heading: t(`terms.${direction}`) },
        lineTable(t, direction, content),
      ]),
      ...section('statement.note', report.note),
    ],
  };
}
