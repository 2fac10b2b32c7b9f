import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tokyoDay } from '../calendar.js';
import { isOverdue, wasRemindedOn } from '../requests.js';

const request = { status: 'pending', dueDate: '2025-03-10' };

for (const zone of ['Asia/Tokyo', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])
  test(`a request turns overdue at midnight in Tokyo, on a machine in ${zone}`, () => {
    process.env.TZ = zone;
    assert.equal(isOverdue(request, tokyoDay('2025-03-10T23:59:59+09:00')), false);
    assert.equal(isOverdue(request, tokyoDay('2025-03-11T00:00:00+09:00')), true);
  });

test('only a pending request with a due date can be overdue', () => {
  assert.equal(isOverdue({ ...request, status: 'approved' }), false);
  assert.equal(isOverdue({ ...request, dueDate: null }), false);
});

test('a reminder counts for its day in Tokyo', () => {
  const history = [{ event: 'reminded', at: '2025-03-10T15:00:00.000Z' }];
  assert.deepEqual(
    ['2025-03-10', '2025-03-11'].map((day) => wasRemindedOn({ history }, day)),
    [false, true],
  );
});
