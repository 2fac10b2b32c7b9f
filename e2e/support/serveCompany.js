// The real server with a little of everything in it, for the native tests, which run under Jest and fork this.
import { once } from 'node:events';
import { test } from 'node:test';
import { makeImage, makeVideo } from '../../backend/tests/support/media.js';
import * as records from '../../backend/tests/support/records.js';
import { useServer } from '../../backend/tests/support/server.js';

const server = await useServer();

test('serves until the parent leaves', async () => {
  const manager = await server.addManager();
  const owner = await server.addOwner(manager);
  const property = await records.addProperty(manager, owner, 'さくらハイツ', ['101', '102']);
  const room = property.rooms[101];
  await records.addContract(manager, room);
  await records.publishReport(manager, property, '2025-03', [
    ['rent', 300_000, room],
    ['repair', 50_000],
  ]);
  const request = await records.sendRequest(manager, owner, property);
  const { documentId } = await records.sendDocument(manager, owner, {
    propertyId: property.id,
    docType: 'quotation',
  });
  const photo = await owner.upload(await makeImage(40, 30).jpeg().toBuffer(), { purpose: 'photo' });
  const video = await owner.upload(makeVideo(), { purpose: 'video' });
  await records.sendMessage(owner, owner, { text: '写真です', mediaIds: [photo.id, video.id] });

  process.on('message', async (email) => process.send(await server.mailbox.takeCode(email)));
  process.send({
    origin: server.origin,
    emails: { owner: owner.email, manager: manager.email },
    params: {
      ownerId: owner.user.id,
      threadId: owner.threadId,
      propertyId: property.id,
      roomId: room.id,
      requestId: request.id,
      documentId,
      docType: 'quotation',
      month: '2025-03',
      year: '2025',
    },
  });
  await once(process, 'disconnect');
});
