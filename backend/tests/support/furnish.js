import sharp from 'sharp';
import { fileBody } from './client.js';
import { eventually } from './eventually.js';
import * as records from './records.js';
import { anyEmail } from './server.js';

const pdf = await records.makePdf();
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

/** A new owner with one of every record: `{manager, owner, ids}`. Every name and title holds `mark`. */
export async function furnish(server, manager, mark) {
  const owner = await server.addOwner(manager, mark);
  const uploadPhoto = () => manager.upload(photo, { name: `${mark}.jpg`, mime: 'image/jpeg' });
  const filing = { bytes: pdf, title: mark };
  const property = await records.addProperty(manager, owner, `${mark}の館`, ['101', '102']);
  const ask = () => records.sendRequest(manager, owner, property, { title: mark });
  const lines = [['rent', 80000, property.rooms[101], { label: mark }]];
  const statement = async () => ({ pdf: await records.attachPdf(manager, filing) });
  const csv = `物件名,部屋,科目,金額\n${property.name},101,賃料,80000\n`;

  const sentPhoto = await uploadPhoto();
  const sentDocument = await records.sendDocument(manager, owner, { ...filing, propertyId: property.id });
  const made = {
    owner: owner.user,
    colleague: await manager.post('/colleagues', { email: anyEmail(), displayName: mark }),
    thread: { id: owner.threadId },
    property,
    emptyProperty: await records.addProperty(manager, owner, `${mark}の離れ`),
    room: property.rooms[101],
    contract: await records.addContract(manager, property.rooms[102], { tenantLabel: mark }),
    message: await records.sendMessage(manager, owner, { text: mark, mediaIds: [sentPhoto.id] }),
    photo: sentPhoto,
    document: { id: sentDocument.documentId },
    upload: await manager.upload(pdf),
    photoUpload: await uploadPhoto(),
    request: await ask(),
    approved: await records.decideRequest(owner, await ask(), 'approved'),
    rejected: await records.decideRequest(owner, await ask(), 'rejected', mark),
    report: await records.publishReport(manager, property, '2025-01', lines, await statement()),
    draft: await records.draftReport(manager, property, '2025-02', lines, await statement()),
    import: await manager.post('/reports/imports', fileBody(csv, 'a.csv', { month: '2025-03' })),
  };
  return {
    manager,
    owner,
    ids: Object.fromEntries(Object.entries(made).map(([name, { id }]) => [name, id])),
  };
}

/** A copy of a call in which `change(value, index)` replaces each plain value. */
export function mapValues({ params, query, body, form }, change) {
  let index = 0;
  function map(value) {
    if (Array.isArray(value)) return value.map(map);
    if (typeof value !== 'object') return change(value, index++);
    return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, map(inner)]));
  }
  return map({ params: params ?? [], query: query ?? {}, ...(body && { body }), ...(form && { form }) });
}

/** The name of the record that a value stands for, if any. */
export const recordName = (value) => /^\$(\w+)$/.exec(value)?.[1];

export const withIds = (call, ids) => mapValues(call, (value) => ids[recordName(value)] ?? value);

async function sendFrame(client, type, data) {
  const socket = await client.openSocket();
  socket.sendFrame(type, data);
  const answer = await eventually(() => socket.frames.find((frame) => /pong|ack|refused/.test(frame.type)));
  socket.close();
  return { status: answer.type === 'message.refused' ? answer.data.status : 200, body: answer.data };
}

/** Makes a call of the table as `client`, and resolves to `{status, body}`. */
export async function makeCall(client, route, { params, query, body, form }) {
  const [method, pattern] = route.split(' ');
  if (method === 'FRAME')
    return client.token ? sendFrame(client, pattern, body) : client.request('GET', '/ws');
  const values = [...params];
  const path = pattern.replace(/:\w+(\(.*\))?|\*/g, () =>
    encodeURIComponent(`${values.shift()}`.toWellFormed()),
  );
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
  return client.request(method, `${path}?${search}`, form ? fileBody(pdf, 'a.pdf', form) : body);
}
