import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/eventually.js';
import { makePdf, sendDocument } from './support/records.js';
import { readSample, withSamples } from './support/samples.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);

const titlesFor = async (q, reader = owner, more) =>
  (await reader.all('/documents', { q, ...more })).map(({ title }) => title);

await sendDocument(manager, owner, { title: '壊れたファイル', bytes: Buffer.from('%PDF-1.7\nnothing more') });
for (const [title, text] of [
  ['給湯器交換見積書', 'リンナイ 16号'],
  ['１０１号室 エアコン', 'Daikin Model X'],
  ['稼働率100%', '満室です'],
  ['巡回報告', 'ベランダの手すりに腐食があります。修繕の見積を後日お送りします。'],
])
  await sendDocument(manager, owner, { title, bytes: await makePdf('書面', text) });
for (const q of ['リンナイ', 'Daikin', '満室', '腐食'])
  await eventually(async () => (await titlesFor(q)).length > 0);

test('titles match whatever their width, case or kana, and signs are only characters', async () => {
  assert.deepEqual(await titlesFor('101'), ['１０１号室 エアコン']);
  assert.deepEqual(await titlesFor('えあこん'), ['１０１号室 エアコン']);
  assert.deepEqual(await titlesFor('見積　給湯器'), ['給湯器交換見積書']);
  assert.deepEqual(await titlesFor('%'), ['稼働率100%']);
  for (const q of ['_', '"', "' OR", '*', '\\']) assert.deepEqual(await titlesFor(q), []);
});

test('matching titles come before matching text, at any page size', async () => {
  for (const limit of [1, 2, 50])
    assert.deepEqual(await titlesFor('見積', owner, { limit }), ['給湯器交換見積書', '巡回報告']);
  assert.equal((await owner.get('/documents', { q: '給湯器', limit: 1 })).next, null);
});

test('text matches by one character, by phrase, and together with the title', async () => {
  assert.deepEqual(await titlesFor('腐'), ['巡回報告']);
  assert.deepEqual(await titlesFor('DAIKIN model'), ['１０１号室 エアコン']);
  assert.deepEqual(await titlesFor('手すり リンナイ'), []);
  const [found] = await owner.all('/documents', { q: '巡回 べらんだ' });
  assert.match(found.excerpt, /ベランダの手すり/);
});

test('text is searched within one owner’s documents only', async () => {
  assert.deepEqual(await titlesFor('腐食', manager, { ownerId: owner.user.id }), ['巡回報告']);
  assert.deepEqual(await titlesFor('腐食', await server.addOwner(manager), { ownerId: owner.user.id }), []);
  assert.deepEqual(await titlesFor('見積', manager), ['給湯器交換見積書']);
});

test('a new title is searched together with the text', async () => {
  const [{ id }] = await owner.all('/documents', { q: '満室' });
  await owner.patch(`/documents/${id}`, { title: '近況' });
  assert.deepEqual(await titlesFor('近況 満室'), ['近況']);
  assert.deepEqual(await titlesFor('稼働率 満室'), []);
});

test('an amount is found with or without its commas, in a title or a text', async () => {
  const bytes = await makePdf('書面', `${'屋上の防水工事。'.repeat(12)}合計 ¥1,176,000`);
  await sendDocument(manager, owner, { title: '内金 50000円', bytes });
  await eventually(async () => (await titlesFor('防水')).length > 0);
  assert.deepEqual(await titlesFor('50,000'), ['内金 50000円']);
  assert.deepEqual(await titlesFor('1176001'), []);
  for (const q of ['1176000', '1,176,000', '50,000 １１７６０００'])
    assert.match((await owner.all('/documents', { q }))[0].excerpt, /合計¥1,176,000/, q);
});

test('a broken PDF is still found by its title', async () =>
  assert.deepEqual(await titlesFor('壊れた'), ['壊れたファイル']));

test('Japanese text is read without an embedded font', withSamples, async () => {
  await sendDocument(manager, owner, {
    title: 'sjis',
    bytes: readSample('files/ja-noembed-msgothic-sjis.pdf'),
  });
  await eventually(async () => (await titlesFor('あいうえお')).includes('sjis'));
});
