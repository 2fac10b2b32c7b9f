import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { MB } from '#common/limits.js';
import { EVERY_CALL } from './support/everyCall.js';
import { furnish, makeCall, mapValues, withIds } from './support/furnish.js';
import { useServer } from './support/server.js';

const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const ODD_VALUES = [
  ...[null, '', true, -1, 1.5, 2 ** 31, 1e30, [], [[null]], { toString: 1 }],
  ...['a\0b', '\uD800', `'"%_\\;--`, 'constructor', 'x'.repeat(3000), '9999-12-31T23:59:59-23:59'],
];
const ODD_CURSORS = [null, [], [{}], [1e30, true], ['\0', '\0'], ['a', 'b', 'c']].map(asCursor);

const multipart = (text) => ['multipart/form-data; boundary=b', text];
const FILE_PART = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF';
const fieldPart = (name, value) =>
  `--b\r\ncontent-disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`;
const FIELDS = fieldPart('mime', 'application/pdf') + fieldPart('size', 4);
const ODD_BODIES = [
  ...['{', 'null', '[]', '"a"', '{"__proto__":{}}', '['.repeat(50_000)].map((text) => [
    'application/json',
    text,
  ]),
  ['text/plain', 'a'],
  ['nonsense', 'a'],
  ['multipart/form-data', 'a'],
  multipart('a'),
  multipart(FIELDS + FILE_PART),
  multipart(`${FIELDS}${fieldPart('fileName', 'a').repeat(2)}${FILE_PART}\r\n--b--`),
  multipart(`${FIELDS.repeat(20)}${FILE_PART}\r\n--b--`),
  multipart(`${FIELDS}${FILE_PART}\r\n${FILE_PART}\r\n--b--`),
];

const server = await useServer();
const furnishAnew = async () => furnish(server, await server.addManager(), 'さくら');
const shared = await furnishAnew();

/** The call with each of its values in turn replaced by each odd one. A path or query holds only text. */
function* variantsOf(call) {
  const values = [];
  mapValues(call, (value) => values.push(value));
  const inAddress = call.form ? Infinity : call.params.length + Object.keys(call.query).length;
  for (const place of values.keys())
    for (const odd of ODD_VALUES.filter((value) => place >= inAddress || typeof value !== 'object'))
      yield mapValues(call, (value, index) => (index === place ? odd : value));
  if ('cursor' in call.query)
    for (const cursor of ODD_CURSORS) yield { ...call, query: { ...call.query, cursor } };
}

async function sendRaw({ token }, method, path, [type, body]) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const reply = await fetch(server.origin + path, {
    method,
    headers,
    body,
    signal: AbortSignal.timeout(120_000),
  });
  return { status: reply.status, body: await reply.text() };
}

for (const [route, call] of Object.entries(EVERY_CALL))
  test(`${route} gives no 500`, async () => {
    const [method, pattern] = route.split(' ');
    const world = method === 'GET' ? shared : await furnishAnew();
    const client = world[call.by ?? 'manager'];
    const valid = withIds(call, world.ids);
    const failures = [];
    for (const variant of variantsOf(valid))
      if ((await makeCall(client, route, variant)).status >= 500) failures.push(JSON.stringify(variant));
    if (method !== 'GET' && method !== 'FRAME')
      for (const body of ODD_BODIES) {
        const { status } = await sendRaw(client, method, pattern.replace(':id', valid.params[0]), body);
        if (status >= 500) failures.push(body.join(' '));
      }
    assert.deepEqual(
      failures.map((failure) => failure.slice(0, 400)),
      [],
    );
  });

test('an odd address or header is refused in the usual shape', async () => {
  const paths = ['/%zz', '/app/%00.js', '/app/..%2f..%2fpackage.json', `/rooms/${'a'.repeat(500)}`];
  for (const path of paths) {
    const { status, body } = await shared.manager.request('GET', path);
    assert.ok(status >= 400 && status < 500 && body.code && body.message, `${path} gave ${status}`);
  }
  const { url } = await shared.owner.get(`/documents/${shared.ids.document}/file`);
  for (const headers of [{ range: 'bytes=9999999-' }, { 'if-match': '"a"' }, { 'accept-language': ';;q=,' }])
    assert.ok((await fetch(server.origin + url, { headers })).status < 500, JSON.stringify(headers));
});

test('a body over the limit is refused', async () => {
  // Only its length is sent, since a client that is still writing may lose the reply as the server hangs up.
  const request = http.request(`${server.origin}/properties`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shared.manager.token}`,
      'content-type': 'application/json',
      'content-length': 4 * MB + 1,
    },
  });
  request.flushHeaders();
  const [reply] = await once(request, 'response');
  assert.deepEqual([reply.statusCode, (await json(reply)).code], [413, 'too_large']);
  request.destroy();
});
