// What every write to a report checks.
import { indexBy, unique } from '#common/collections.js';
import { among } from '../../models/rows.js';
import { invalidInput, Refusal } from '../../support/refusal.js';

/** Refuses unless a locked report has `status`, and `version` if the sender gave one. */
export function expectState(report, status, version = report.version) {
  if (report.status !== status) throw new Refusal(409, `report_${report.status}`);
  if (report.version !== version) throw new Refusal(409, 'report_changed', { name: report.editorName });
}

const REFERENCES = [
  { field: 'roomId', table: 'rooms', message: 'roomOfProperty', usable: () => true },
  {
    field: 'requestId',
    table: 'requests',
    message: 'approvedRequest',
    usable: ({ status }) => status === 'approved',
  },
];

/** For each `{propertyId, lines}`: a line's room, and the approved request that it bills, are that property's. */
export async function checkReferences(tx, entries) {
  const issues = [];
  for (const { field, table, message, usable } of REFERENCES) {
    const ids = unique(entries.flatMap(({ lines }) => lines.map((line) => line[field]).filter(Boolean)));
    const found = await tx.db
      .selectFrom(table)
      .select(['id', 'propertyId', 'status'])
      .where(among(tx, 'id', ids))
      .execute();
    const records = indexBy(found.filter(usable));
    for (const { propertyId, lines } of entries)
      lines.forEach((line, index) => {
        if (line[field] && records.get(line[field])?.propertyId !== propertyId)
          issues.push({ path: ['lines', index, field], message });
      });
  }
  if (issues.length > 0) throw invalidInput(issues);
}
