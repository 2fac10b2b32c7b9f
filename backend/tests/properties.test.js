import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addContract, addProperty, draftReport, publishReport, sendDocument } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);

test('rooms sort naturally, and contracts set occupancy', async () => {
  const { id, rooms } = await addProperty(manager, owner, 'A', ['1001', '102', '101']);
  const contract = await addContract(manager, rooms[101]);
  await addContract(manager, rooms[102]);
  const property = await owner.get(`/properties/${id}`);
  assert.deepEqual(
    [property.rooms.map(({ label }) => label), property.occupancy],
    [['101', '102', '1001'], 67],
  );
  assert.equal(await manager.statusOf('PATCH', `/rooms/${rooms[101].id}`, { status: 'vacant' }), 409);
  await manager.patch(`/contracts/${contract.id}`, { status: 'ended' });
  assert.equal((await owner.get(`/rooms/${rooms[101].id}`)).status, 'vacant');
  assert.equal((await addProperty(manager, owner)).occupancy, null);
});

test('a room has one active contract, even when two are sent at once', async () => {
  const { rooms } = await addProperty(manager, owner, 'B', ['101']);
  const results = await Promise.allSettled([
    addContract(manager, rooms[101]),
    addContract(manager, rooms[101]),
  ]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  assert.match(results.find(({ reason }) => reason).reason.message, /409/);
});

test('a contract ends after it starts, also when only one date changes', async () => {
  const { rooms } = await addProperty(manager, owner, 'C', ['101']);
  const { id } = await addContract(manager, rooms[101], { endDate: '2026-03-31' });
  const { status, body } = await manager.request('PATCH', `/contracts/${id}`, { startDate: '2026-03-31' });
  assert.deepEqual([status, Object.keys(body.fields)], [422, ['endDate']]);
});

test('typed amounts and areas are read, and a repeated room name is refused', async () => {
  const { id: propertyId } = await addProperty(manager, owner, 'D');
  const room = await manager.post('/rooms', {
    propertyId,
    label: '101',
    areaM2: '２５．５㎡',
    rent: '８０，０００円',
  });
  assert.deepEqual([room.areaM2, room.rent, room.layout], [25.5, 80000, null]);
  assert.equal(await manager.statusOf('POST', '/rooms', { propertyId, label: '１０１', rent: 1 }), 422);
});

test('a property with history is archived, and one without is deleted', async () => {
  const [kept, dropped] = [
    await addProperty(manager, owner, 'E', ['101']),
    await addProperty(manager, owner, 'F', ['101']),
  ];
  await sendDocument(manager, owner, { propertyId: kept.id });
  assert.deepEqual(
    [await manager.delete(`/properties/${kept.id}`), await manager.delete(`/properties/${dropped.id}`)],
    [{ archived: true }, { archived: false }],
  );
  const namesOf = async (query) =>
    (await owner.all('/properties', query))
      .map(({ name }) => name)
      .filter((name) => ['E', 'F'].includes(name));
  assert.deepEqual([await namesOf({}), await namesOf({ includeArchived: true })], [[], ['E']]);
});

test('a room with no history is deleted, with its ended contracts', async () => {
  const { rooms } = await addProperty(manager, owner, 'K', ['101']);
  await addContract(manager, rooms[101], { status: 'ended' });
  assert.deepEqual(await manager.delete(`/rooms/${rooms[101].id}`), { archived: false });
  assert.equal(await owner.statusOf('GET', `/rooms/${rooms[101].id}`), 404);
});

test('a property never changes owner', async () => {
  const { id } = await addProperty(manager, owner, 'G');
  const other = await server.addOwner(manager);
  assert.equal(await manager.statusOf('PATCH', `/properties/${id}`, { ownerId: other.user.id }), 409);
});

test('a property or room with an active contract is not deleted, even once its end date has passed', async () => {
  const { id, rooms } = await addProperty(manager, owner, 'H', ['101']);
  await addContract(manager, rooms[101], { endDate: '2024-12-31' });
  for (const path of [`/properties/${id}`, `/rooms/${rooms[101].id}`])
    assert.equal(await manager.statusOf('DELETE', path), 409);
  const { status, contract } = await owner.get(`/rooms/${rooms[101].id}`);
  assert.deepEqual([status, contract.status], ['occupied', 'active']);
});

test('a room with no contract is set either way, and an archived one leaves occupancy but not the figures', async () => {
  const property = await addProperty(manager, owner, 'I', ['101', '102', '103', '104']);
  const rooms = Object.values(property.rooms);
  const occupancy = async () => (await owner.get(`/properties/${property.id}`)).occupancy;
  for (const { id } of rooms) await manager.patch(`/rooms/${id}`, { status: 'occupied' });
  await manager.patch(`/rooms/${rooms[0].id}`, { status: 'vacant' });
  assert.equal(await occupancy(), 75);

  await publishReport(manager, property, '2025-03', [['rent', 80000, rooms[0]]]);
  assert.deepEqual(await manager.delete(`/rooms/${rooms[0].id}`), { archived: true });
  assert.equal(await occupancy(), 100);
  const { totals } = await owner.get('/reports/summary', { month: '2025-03', roomId: rooms[0].id });
  assert.equal(totals.net, 80000);
});

test('a draft is a report too, so its property is archived and the draft is not lost', async () => {
  const property = await addProperty(manager, owner, 'J');
  const draft = await draftReport(manager, property, '2025-03', [['rent', 80000]]);
  assert.deepEqual(await manager.delete(`/properties/${property.id}`), { archived: true });
  assert.equal((await manager.post(`/reports/${draft.id}/publish`)).net, 80000);
});
