import MockDate from 'mockdate';
import { DAY, HOUR, shiftDay, shiftMonth, tokyoDayStart, tokyoMonth } from '#common/calendar.js';
import { pick } from '#common/collections.js';
import { findAccount } from '../backend/app/models/users.js';
import { createCompany } from '../backend/app/services/accounts/companies.js';
import { acceptInvitation, invite } from '../backend/app/services/accounts/invitations.js';
import { listThreads } from '../backend/app/services/chat/threads.js';
import { createContract } from '../backend/app/services/properties/contracts.js';
import { createProperty } from '../backend/app/services/properties/properties.js';
import { createRoom } from '../backend/app/services/properties/rooms.js';
import { COMPANY, OWNERS } from './portfolio.js';
import { closeMonth } from './reports.js';
import { demoStory } from './story.js';

async function addBuilding(ctx, manager, ownerId, building, thisMonth) {
  const property = await createProperty(ctx, manager, {
    ownerId,
    ...pick(building, ['name', 'code', 'addressText', 'buildingType']),
  });
  const roomIds = {};
  for (const [index, [label, layout, areaM2, rent, tenantLabel]] of building.rooms.entries()) {
    const { id: roomId } = await createRoom(ctx, manager, {
      propertyId: property.id,
      label,
      layout,
      areaM2,
      rent,
      status: 'vacant',
    });
    const endsIn = tenantLabel ? 3 + index * 2 : -3;
    await createContract(ctx, manager, {
      roomId,
      rent,
      deposit: rent,
      tenantLabel: tenantLabel ?? 'G. B. 様',
      status: tenantLabel ? 'active' : 'ended',
      startDate: `${shiftMonth(thisMonth, endsIn - 48)}-01`,
      endDate: shiftDay(`${shiftMonth(thisMonth, endsIn)}-01`, -1),
    });
    roomIds[label] = roomId;
  }
  return { ...building, property, roomIds };
}

async function addOwner(ctx, manager, owner, thisMonth) {
  const { ownerId, code } = await invite(ctx, manager, { ownerName: owner.name });
  if (owner.email) await acceptInvitation(ctx, { email: owner.email, authId: ownerId }, { code }, 'demo');
  const buildings = [];
  for (const building of owner.buildings)
    buildings.push(await addBuilding(ctx, manager, ownerId, building, thisMonth));
  const { items } = await listThreads(ctx, manager, { ownerId, limit: 1 });
  return {
    ...owner,
    buildings,
    threadId: items[0].id,
    actor: owner.email && (await findAccount(ctx, owner.email)),
  };
}

/** Plays two years of an invented company through the real services, with the clock set back for each step. */
export async function seedDemo(ctx) {
  const [now, thisMonth] = [Date.now(), tokyoMonth()];
  const closingTime = (monthsAgo) =>
    Math.min(now - HOUR, Date.parse(tokyoDayStart(`${shiftMonth(thisMonth, 1 - monthsAgo)}-05`)) + 10 * HOUR);
  try {
    MockDate.set(closingTime(25));
    await createCompany(ctx, COMPANY);
    const manager = await findAccount(ctx, COMPANY.manager);

    const steps = [];
    for (const portfolio of OWNERS) {
      MockDate.set(closingTime(portfolio.months + 1) - DAY * (portfolio.months ? 0 : 40));
      const owner = await addOwner(ctx, manager, portfolio, thisMonth);
      for (let monthsAgo = owner.months; monthsAgo > 0; monthsAgo -= 1)
        steps.push([closingTime(monthsAgo), () => closeMonth(ctx, manager, owner, monthsAgo)]);
      if (owner.actor)
        steps.push(...demoStory(ctx, manager, owner).map(([daysAgo, step]) => [now - daysAgo * DAY, step]));
    }
    for (const [time, step] of steps.sort(([a], [b]) => a - b)) {
      MockDate.set(time);
      await step();
    }
  } finally {
    MockDate.reset();
  }
  // Two years of notices would otherwise go out at once.
  await ctx.db.deleteFrom('jobs').where('kind', 'like', 'mail%').execute();
}
