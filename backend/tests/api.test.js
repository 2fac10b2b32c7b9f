import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { useServer } from './support/server.js';

const server = await useServer();
const { paths } = await server.visitor.get('/openapi.json');
const page = await fs.readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');

const documented = [...page.matchAll(/^\| `([A-Z ]+) (\/\S+)` +\| ([\w ]+?) +\|/gm)].flatMap(
  ([, methods, path, who]) => methods.split(' ').map((method) => ({ method, path, who })),
);

test('the API page lists exactly the routes that are served', () => {
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  assert.deepEqual(documented.map(({ method, path }) => `${method} ${path}`).sort(), served.sort());
});

test('the OpenAPI description says which routes need no session', () => {
  for (const { method, path, who } of documented) {
    const { security } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    assert.deepEqual(security, who === 'Anyone' ? [] : undefined, path);
  }
});

test('the OpenAPI description gives the fields of an upload', () => {
  const requiredOf = (path) => paths[path].post.requestBody.content['multipart/form-data'].schema.required;
  assert.deepEqual(['/media', '/reports/imports'].map(requiredOf), [['mime', 'size', 'file'], ['file']]);
});

test('each route admits those whom the page names, and nobody else', async () => {
  const manager = await server.addManager();
  const callers = [server.visitor, await server.signIn(), await server.addOwner(manager), manager];
  const refusals = {
    Anyone: [null, null, null, null],
    User: [401, null, null, null],
    'Linked user': [401, 403, null, null],
    Owner: [401, null, null, 403],
    Manager: [401, 403, 403, null],
  };
  const endsSession = ({ method, path }) =>
    ['POST /auth/sign-out', 'DELETE /me'].includes(`${method} ${path}`);
  for (const { method, path, who } of documented.filter((route) => !endsSession(route))) {
    const statuses = await Promise.all(
      callers.map((caller) => caller.statusOf(method, path.replace(/:\w+/g, '0'))),
    );
    assert.deepEqual(
      statuses.map((status) => (status === 401 || status === 403 || status >= 500 ? status : null)),
      refusals[who],
      `${method} ${path}`,
    );
  }
});
