import { describeIssue } from '#common/schemas/fields.js';
import { newCompany } from '#common/schemas/accounts.js';
import { closeContext, openContext } from '../app/context.js';
import { createCompany } from '../app/services/accounts/companies.js';
import { translator } from '../app/support/translate.js';
import { readSettings } from '../config/settings.js';

export default async function createCompanyCommand(options) {
  const { data, error } = newCompany.safeParse(options);
  if (error) {
    const [{ path, message }] = error.issues;
    const flag = path[0].replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    throw new Error(`--${flag}: ${describeIssue(translator('en'), message)}`);
  }
  const ctx = await openContext(readSettings(process.env));
  try {
    await createCompany(ctx, data);
    console.log(`Created ${data.name}. Sign in to the app as ${data.manager}.`);
  } finally {
    await closeContext(ctx);
  }
}
