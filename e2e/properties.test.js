import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../backend/tests/support/eventually.js';
import { addContract, addProperty } from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';

const app = await useApp();
const manager = await app.addManager();

test('a property with three of four rooms let shows the owner 75%', async () => {
  const owner = await app.addOwner(manager);
  const phone = await app.open(owner);
  await phone.tap('home-properties');
  const office = await app.open(manager, { path: `owners/${owner.user.id}` });
  await office.tap('add-property');
  await office.tap('save');
  await office.sees('Please fill this in');
  await office.checkAccess();
  await office.fill('field-name', 'さくらハイツ');
  await office.choose('field-buildingType', 'House');
  await office.tap('save');

  await office.tap('add-room');
  await office.fill('field-label', '１０１');
  await office.fill('field-rent', '８０，０００円');
  await office.tap('field-status-occupied');
  await office.fill('field-areaM2', '6畳');
  await office.tap('save');
  await office.sees('Enter the area in square metres');
  await office.fill('field-areaM2', '25.5');
  await office.stopsSeeing('Enter the area in square metres');
  for (const next of ['102', '103', '104']) {
    await office.tap('save-more');
    await office
      .byId('field-label')
      .and(office.page.locator(`[value="${next}"]`))
      .waitFor();
  }
  await office.tap('field-status-vacant');
  await office.tap('save');

  await phone.sees('Occupancy 75% (3/4 rooms)', 'property');
  await phone.tap('property');
  await phone.sees('¥80,000', 'room-104');
  await phone.checkAccess();
});

test('a contract is checked beside its fields, and shown to the owner', async () => {
  const owner = await app.addOwner(manager);
  const { rooms } = await addProperty(manager, owner, 'メゾン髙橋', ['201']);
  const path = `rooms/${rooms[201].id}`;
  const [office, phone] = [await app.open(manager, { path }), await app.open(owner, { path })];
  await office.tap('add-contract');
  await office.fill('field-tenantLabel', 'K. S.');
  await office.fill('field-startDate', '2025-04-01');
  await office.fill('field-endDate', '2025-04-01');
  await office.tap('save');
  await office.sees('The end date must be later than the start date');
  await office.tap('back');
  await office.tap('dialog-cancel');
  await office.fill('field-endDate', '2027-03-31');
  await office.tap('save');
  await phone.sees('31 Mar 2027', 'contract');
  await phone.sees('Occupied', 'room');
  await phone.checkAccess();
});

test('an edit keeps what a colleague changed while the form was open', async () => {
  const owner = await app.addOwner(manager);
  const { rooms } = await addProperty(manager, owner, 'コーポ若葉', ['101']);
  const { id } = await addContract(manager, rooms[101]);
  const office = await app.open(manager, { path: `rooms/${rooms[101].id}` });
  await office.tap('edit-contract');
  await office.fill('field-tenantLabel', 'Y. T.');
  await manager.patch(`/contracts/${id}`, { status: 'ended', rent: 61000 });
  await eventually(async () => (await office.byId('field-rent').inputValue()) === '61,000');
  await office.tap('back');
  await office.tap('dialog-cancel');
  await office.tap('save');
  await office.sees('Saved', 'toast');
  const [{ tenantLabel, status, rent }] = (await owner.get(`/rooms/${rooms[101].id}`)).contracts;
  assert.deepEqual([tenantLabel, status, rent], ['Y. T.', 'ended', 61000]);
});

test('a question goes when its form is left, and a deleted property shows nothing of itself', async () => {
  const { id } = await addProperty(manager, await app.addOwner(manager), 'コーポ紅葉');
  const office = await app.open(manager, { path: `properties/${id}` });
  await office.tap('edit-property');
  await office.tap('delete');
  await office.byId('dialog').waitFor();
  await office.page.goBack();
  await office.byId('dialog').waitFor({ state: 'detached' });
  await manager.delete(`/properties/${id}`);
  await office.stopsSeeing('コーポ紅葉');
  assert.equal(await office.byId('add-room').count(), 0);
});

test('a property with an active contract is not deleted until the contract ends', async () => {
  const owner = await app.addOwner(manager);
  const { id, rooms } = await addProperty(manager, owner, 'コーポ青葉', ['101']);
  const contract = await addContract(manager, rooms[101]);
  const office = await app.open(manager, { path: `properties/${id}` });
  await office.tap('edit-property');
  await office.tap('delete');
  await office.confirm();
  await office.sees('This property has an active contract');
  assert.equal((await owner.all('/properties')).length, 1);

  await manager.patch(`/contracts/${contract.id}`, { status: 'ended' });
  await office.tap('delete');
  await office.confirm();
  await office.sees('Deleted', 'toast');
  assert.deepEqual(await owner.all('/properties'), []);
});

test('a contract entered by mistake is deleted, and then its room', async () => {
  const owner = await app.addOwner(manager);
  const { id, rooms } = await addProperty(manager, owner, '青葉荘', ['101']);
  await addContract(manager, rooms[101]);
  const office = await app.open(manager, { path: `rooms/${rooms[101].id}` });
  for (const [form, after] of [
    ['edit-contract', 'Vacant'],
    ['edit-room', 'No rooms yet'],
  ]) {
    await office.tap(form);
    await office.tap('delete');
    await office.confirm();
    await office.sees(after);
  }
  assert.deepEqual((await owner.get(`/properties/${id}`)).rooms, []);
});
