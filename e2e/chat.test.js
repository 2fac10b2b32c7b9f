import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../backend/tests/support/eventually.js';
import {
  addProperty,
  makePdf,
  publishReport,
  sendMessage,
  sendRequest,
} from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';
import { DESK } from './support/device.js';

const app = await useApp();

async function addPair() {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  return {
    manager,
    owner,
    stored: async () => (await owner.get(`/threads/${owner.threadId}/messages`)).items,
  };
}

test('an owner and a manager talk live, with unread counts, search and deletion', async () => {
  const { manager, owner } = await addPair();
  await app.addOwner(manager, '鈴木 一郎');
  const [phone, desk] = [
    await app.open(owner, { path: 'chat' }),
    await app.open(manager, { path: 'chat', viewport: DESK }),
  ];
  await phone.sees('No messages yet');
  await phone.fill('chat-input', '<b>雨漏り</b>の件です');
  await phone.tap('chat-send');

  await desk.sees('1', 'thread-unread');
  await desk.sees('1', 'badge-chat');
  await desk.fill('search', '佐藤花子');
  await desk.stopsSeeing('鈴木 一郎');
  await desk.tap('thread-row');
  await desk.sees('<b>雨漏り</b>の件です', 'message');
  await desk.byId('badge-chat').waitFor({ state: 'detached' });
  await desk.fill('chat-input', '承知しました');
  await desk.tap('chat-send');
  await phone.sees(manager.user.displayName, 'message');
  await phone.sees('承知しました', 'message');
  await phone.checkAccess();
  await desk.checkAccess();

  await desk.tap('message-delete');
  await desk.confirm();
  await phone.sees('Message deleted');
  await phone.stopsSeeing('承知しました');
});

test('Enter sends at a desk, but not with Shift or while converting Japanese', async () => {
  const { owner, stored } = await addPair();
  const desk = await app.open(owner, { path: 'chat', viewport: DESK });
  const { keyboard } = desk.page;
  const input = await desk.context.newCDPSession(desk.page);
  await desk.tap('chat-input');

  await input.send('Input.imeSetComposition', { text: 'みつもり', selectionStart: 4, selectionEnd: 4 });
  await input.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 13 });
  await keyboard.insertText('見積');
  // As Safari reports it: after the conversion has ended.
  await input.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.press('Shift+Enter');
  await keyboard.insertText('です');
  await Promise.all([keyboard.press('Enter'), keyboard.press('Enter')]);
  await keyboard.insertText('以上');
  await keyboard.press('Enter');

  await eventually(async () => (await stored()).at(-1)?.text === '以上');
  assert.deepEqual(
    (await stored()).map(({ text }) => text),
    ['見積\nです', '以上'],
  );
});

test('a long thread opens at its end with one page, and pages upward in place', async () => {
  const { manager, owner } = await addPair();
  const socket = await manager.openSocket();
  for (let number = 1; number <= 300; number += 1)
    socket.sendFrame('message.send', {
      threadId: owner.threadId,
      clientId: `n${number}`,
      text: `No. ${number}.`,
    });
  const early = await socket.received('message.ack', ({ text }) => text === 'No. 40.');
  await socket.received('message.ack', ({ text }) => text === 'No. 300.');
  socket.close();

  const phone = await app.open(owner, { path: 'chat' });
  const inView = (text) =>
    eventually(async () => {
      const [box, list] = [
        await phone.byText(text).boundingBox(),
        await phone.byId('messages').boundingBox(),
      ];
      return box && box.y >= list.y && box.y + box.height <= list.y + list.height;
    });
  await inView('No. 300.');
  assert.ok((await phone.byId('message').count()) <= 50);

  await phone.page.mouse.move(200, 300);
  await eventually(async () => {
    await phone.page.mouse.wheel(0, -300);
    return phone.byText('No. 230.').count();
  });
  await sendMessage(manager, owner, { text: 'The latest' });
  await phone.tap('chat-latest');
  await inView('The latest');

  await phone.goTo(`chat/${owner.threadId}?messageId=${early.id}`);
  await inView('No. 40.');
});

test('a thread opens at the end of a last message that is taller than the screen', async () => {
  const { manager, owner } = await addPair();
  await sendMessage(manager, owner, { text: 'A line\n'.repeat(80) });
  const phone = await app.open(owner, { path: 'chat' });
  await phone.sees('A line');
  await eventually(async () => (await owner.get('/home')).unread === 0);
  const list = phone.byId('messages');
  const atEnd = async () => {
    const [message, frame] = [await phone.byId('message').last().boundingBox(), await list.boundingBox()];
    return message.y + message.height <= frame.y + frame.height;
  };
  await eventually(atEnd);
  await sendMessage(manager, owner, { text: 'The latest' });
  await phone.sees('The latest');
  await eventually(atEnd);
});

test('a document goes through the filing sheet, and a question keeps its request', async () => {
  const { manager, owner, stored } = await addPair();
  const request = await sendRequest(manager, owner, await addProperty(manager, owner));
  const phone = await app.open(owner, { path: `chat/${owner.threadId}?quoteRequestId=${request.id}` });
  await phone.sees(request.title, 'chat-quote');
  await phone.fill('chat-input', '工期は何日ですか');
  await phone.page.reload();
  await phone.tap('chat-send');
  await phone.sees('工期は何日ですか', 'message');

  await phone.tap('chat-attach');
  await phone.pickFiles('attach-files', {
    name: '火災保険.pdf',
    mimeType: 'application/pdf',
    buffer: await makePdf('火災保険'),
  });
  await phone.tap('filing-send');
  await phone.sees('火災保険', 'document-card');
  assert.deepEqual(
    (await stored()).map(({ kind, requestId }) => [kind, requestId]),
    [
      ['request', request.id],
      ['text', request.id],
      ['document', null],
    ],
  );
});

test('a tab badge follows its notification toggle', async () => {
  const { manager, owner } = await addPair();
  const property = await addProperty(manager, owner);
  owner.user = await owner.patch('/me', { notifyMessages: false });
  const phone = await app.open(owner);
  await sendRequest(manager, owner, property);
  await phone.sees('1', 'badge-requests');
  assert.equal(await phone.byId('badge-chat').count(), 0);

  await publishReport(manager, property, '2025-03', [['rent', 80000]]);
  await phone.sees('1', 'badge-reports');
  await phone.tap('tab-reports');
  await phone.byId('badge-reports').waitFor({ state: 'detached' });
});

test('an upload shows its progress and can be cancelled, and a refused one says why', async () => {
  const { owner, stored } = await addPair();
  const phone = await app.open(owner, { path: 'chat', serviceWorkers: 'block' });
  const network = await phone.context.newCDPSession(phone.page);
  const limitUploads = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  async function sendScan(buffer) {
    await phone.tap('chat-attach');
    await phone.pickFiles('attach-files', { name: 'scan.pdf', mimeType: 'application/pdf', buffer });
    await phone.tap('filing-send');
  }

  await limitUploads(50_000);
  await sendScan(Buffer.concat([await makePdf(), Buffer.alloc(3_000_000, ' ')]));
  await phone.sees(/Sending \d+%/, 'message-status');
  await phone.checkAccess();
  await phone.tap('message-cancel');
  await phone.confirm();
  await phone.sees('No messages yet');
  await limitUploads(-1);

  const refusal = { status: 413, json: { code: 'too_large', message: 'This is too large.' } };
  await phone.intercept('**/media', (route) => route.fulfill(refusal));
  await sendScan(await makePdf());
  await phone.sees('This is too large.', 'message-unsent');
  await phone.stopIntercepting();
  await phone.tap('message-retry');
  await phone.byId('document-card').waitFor();
  assert.equal((await stored()).length, 1);
});

test('a thread shows a message again after its only one was cancelled', async () => {
  const { owner } = await addPair();
  const phone = await app.open(owner, { path: 'chat' });
  await phone.sees('No messages yet');
  await phone.setOffline(true);
  await phone.fill('chat-input', '書き間違い');
  await phone.tap('chat-send');
  await phone.tap('message-cancel');
  await phone.confirm();
  await phone.sees('No messages yet');
  await phone.fill('chat-input', '書き直しました');
  await phone.tap('chat-send');
  await phone.sees('書き直しました', 'message-unsent');
  await phone.setOffline(false);
  await phone.sees('書き直しました', 'message');
});

test('a call that hangs shows a skeleton, then a retry, and recovers by itself', async () => {
  const manager = await app.addManager();
  const phone = await app.open(manager, { serviceWorkers: 'block' });
  await phone.intercept('**/messages*', () => {});
  const owner = await app.addOwner(manager);
  await sendMessage(manager, owner, { text: 'お待たせしました' });
  await phone.goTo(`chat/${owner.threadId}`);
  await phone.byId('skeleton').waitFor();
  await phone.sees('This could not be loaded');
  await phone.stopIntercepting();
  await phone.sees('お待たせしました');
});
