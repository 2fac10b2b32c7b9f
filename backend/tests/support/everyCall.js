// A valid call for every route and frame. `$name` stands for a record of `furnish`. The isolation and malformed
// input tests both run on this table, and the first fails if the server has a route that is missing here.
import { subscribe } from 'node:diagnostics_channel';

/** Filled, as `METHOD /path`, by any server that starts in this process. */
export const SERVED_ROUTES = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) if (name !== 'HEAD') SERVED_ROUTES.add(`${name} ${url}`);
  }),
);

const month = '2025-01';
const clientId = 'once';
const page = { ownerId: '$owner', limit: 50, cursor: undefined };
const search = { ...page, q: 'の' };
const scope = { ownerId: '$owner', propertyId: '$property', roomId: '$room' };
const folder = { ownerId: '$owner', propertyId: '$property', docType: undefined, year: undefined };
const attachment = { mediaId: '$upload', title: '見積', docType: 'other' };
const line = {
  roomId: '$room',
  requestId: '$approved',
  category: 'repair',
  amount: 1,
  label: '修',
  memo: '理',
};
const content = {
  lines: [line],
  pdf: attachment,
  note: '備考',
  remittedAmount: 1,
  remittanceDate: '2025-02-01',
};
const message = {
  clientId,
  text: '確認',
  requestId: '$request',
  document: { ...attachment, propertyId: '$property' },
};
const property = { ownerId: '$owner', name: '棟', code: 'A', addressText: '東京', buildingType: 'apartment' };
const room = { label: '201', areaM2: 20, layout: '1K', rent: 1, status: 'vacant' };
const contract = { tenantLabel: 'A', startDate: '2025-01-01', endDate: '2026-01-01', rent: 1, deposit: 1 };
const request = { type: 'repair_quote', title: '件名', body: '本文', amount: 1, dueDate: '2030-01-01' };
const signed = { open: true, query: { token: 'unsigned' }, refused: true };

/**
 * Each is `{params?, query?, body?, form?}`, made by the manager unless `by` names another. An `open` one needs no
 * session, one that is `refused` lacks a code or signature, and one that is `own` changes a sign-in and names no record.
 */
export const EVERY_CALL = {
  'GET /': { open: true },
  'GET /app': { open: true },
  'GET /app/*': { open: true, params: ['chat'] },
  'GET /app/assets/generated/viewer.:hash(^\\w+).html': { open: true, params: ['0'] },
  'GET /health': { open: true },
  'GET /openapi.json': { open: true },
  'GET /files': signed,
  'GET /document-archives': signed,
  'GET /ws': signed,

  'POST /auth/request-code': { open: true, body: { email: 'visitor@example.com' } },
  'POST /auth/verify': { open: true, refused: true, body: { email: 'stranger@example.com', code: '000000' } },
  'POST /auth/socket-token': {},
  'POST /auth/sign-out': { own: true },
  'GET /me': {},
  'PATCH /me': {
    own: true,
    body: { displayName: '名', language: 'ja', notifyReports: true, pushToken: 'a' },
  },
  'DELETE /me': { own: true, by: 'owner' },
  'GET /home': { query: { ownerId: '$owner' } },

  'POST /invitations': { body: { ownerId: '$owner', ownerName: undefined } },
  'POST /invitations/accept': { refused: true, body: { code: 'AAAAAAAA' } },
  'GET /owners': { query: search },
  'GET /owners/:id': { params: ['$owner'] },
  'PATCH /owners/:id': { params: ['$owner'], body: { displayName: '名' } },
  'POST /owners/:id/unlink': { params: ['$owner'] },
  'GET /colleagues': { query: page },
  'POST /colleagues': { own: true, body: { email: 'colleague@example.com', displayName: '名' } },
  'DELETE /colleagues/:id': { params: ['$colleague'] },

  'GET /properties': { query: { ...search, includeArchived: true } },
  'GET /properties/:id': { params: ['$property'] },
  'POST /properties': { body: property },
  'PATCH /properties/:id': { params: ['$property'], body: property, alsoRefusedWith: 409 },
  'DELETE /properties/:id': { params: ['$emptyProperty'] },
  'GET /rooms/:id': { params: ['$room'] },
  'POST /rooms': { body: { ...room, propertyId: '$property' } },
  'PATCH /rooms/:id': { params: ['$room'], body: room },
  'DELETE /rooms/:id': { params: ['$room'] },
  'POST /contracts': { body: { ...contract, roomId: '$room' } },
  'PATCH /contracts/:id': { params: ['$contract'], body: contract },
  'DELETE /contracts/:id': { params: ['$contract'] },

  'GET /threads': { query: search },
  'GET /threads/:id': { params: ['$thread'] },
  'GET /threads/:id/messages': {
    params: ['$thread'],
    query: { ...page, since: undefined, before: undefined },
  },
  'POST /threads/:id/messages': { params: ['$thread'], body: message },
  'POST /threads/:id/read': { params: ['$thread'], body: { upTo: '2030-01-01T00:00:00Z' } },
  'DELETE /messages/:id': { params: ['$message'] },
  'FRAME ping': {},
  'FRAME message.send': { body: { clientId, threadId: '$thread', mediaIds: ['$photoUpload'] } },

  'POST /media': { form: { mime: 'application/pdf', size: 1, clientId, purpose: 'document' }, refused: true },
  'GET /media/:id': { params: ['$photo'] },
  'GET /documents': { query: { ...page, ...folder, q: undefined, sha256: undefined } },
  'GET /documents/folders': { query: page },
  'GET /documents/recalls': { query: { ...page, since: '2000-01-01T00:00:00Z' } },
  'GET /documents/archive': { query: folder },
  'POST /documents/suggestions': { body: { threadId: '$thread', fileName: 'a.pdf', mediaId: '$upload' } },
  'GET /documents/:id': { params: ['$document'] },
  'GET /documents/:id/file': { params: ['$document'] },
  'PATCH /documents/:id': { params: ['$document'], body: { title: '題', propertyId: '$emptyProperty' } },
  'POST /documents/:id/opened': { params: ['$document'], by: 'owner' },
  'POST /documents/:id/recall': { params: ['$document'] },

  'GET /requests': { query: { ...search, status: 'pending' } },
  'GET /requests/counts': { query: search },
  'GET /requests/:id': { params: ['$request'] },
  'GET /requests/:id/figures': { params: ['$request'] },
  'GET /requests/:id/record': { params: ['$approved'] },
  'POST /requests': {
    body: {
      ...request,
      clientId,
      threadId: '$thread',
      propertyId: '$property',
      roomId: '$room',
      replacesId: '$rejected',
      documents: [attachment],
      mediaIds: ['$photoUpload'],
    },
  },
  'POST /requests/:id/decision': {
    by: 'owner',
    params: ['$request'],
    body: { clientId, decision: 'rejected', comment: '高い' },
  },
  'POST /requests/:id/withdraw': { params: ['$request'], body: { clientId, note: '取消' } },
  'POST /requests/:id/remind': { params: ['$request'] },

  'GET /reports/summary': { query: { ...scope, month } },
  'GET /reports/ledger': { query: { ownerId: '$owner' } },
  'GET /reports/ledger/:year': { params: ['2025'], query: { ownerId: '$owner', stamp: undefined } },
  'GET /reports/export': { query: { ...scope, year: '2025', format: 'csv' } },
  'GET /reports/board': { query: { ...search, month, status: undefined } },
  'GET /reports/board/drafts': { query: { ownerId: '$owner', month: '2025-02' } },
  'GET /reports/editor': { query: { propertyId: '$property', month } },
  'GET /reports/:id': { params: ['$report'] },
  'GET /reports/:id/draft-pdf': { params: ['$draft'] },
  'POST /reports': { body: { ...content, propertyId: '$property', month: '2025-06' } },
  'PUT /reports/:id': { params: ['$draft'], body: { ...content, version: 1 } },
  'DELETE /reports/:id': { params: ['$draft'], query: { version: 1 } },
  'POST /reports/publish': { body: { reportIds: ['$draft'], versions: undefined } },
  'POST /reports/:id/publish': { params: ['$draft'], body: { version: undefined } },
  'POST /reports/:id/corrections': { params: ['$report'], body: { ...content, clientId, reason: '訂正' } },
  'POST /reports/:id/retract': { params: ['$report'], body: { reason: '誤り', version: undefined } },

  'POST /reports/imports': { form: { month }, refused: true },
  'GET /reports/imports/template': { query: { month } },
  'GET /reports/imports/answers': {},
  'DELETE /reports/imports/answers/:id': { params: ['unknown'] },
  'GET /reports/imports/:id/reports/:position': { params: ['$import', 0] },
  'POST /reports/imports/:id/answers': { params: ['$import'], body: { answers: {}, remember: true } },
  'POST /reports/imports/:id/commit': { params: ['$import'], body: { add: [] } },
};
