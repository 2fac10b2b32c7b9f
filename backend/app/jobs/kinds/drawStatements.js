import { generateStatement } from '../../services/reports/statements.js';

export async function run(ctx, { sender, ids }) {
  // One that fails must not hold back the others. The retry passes over those that were filed.
  const failures = [];
  for (const id of ids) await generateStatement(ctx, sender, id).catch((error) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'Some statements could not be filed');
}
