import assert from 'node:assert/strict';
import { test } from 'node:test';
import { limitProblem, photoSize, savedName } from '../files.js';
import { MB } from '../limits.js';

test('a limit admits a file of exactly that size or length', () => {
  for (const [purpose, limit] of Object.entries({ photo: 20, document: 30, video: 200 })) {
    assert.equal(limitProblem({ purpose, size: limit * MB, durationSec: 300.04 }), null);
    assert.deepEqual(limitProblem({ purpose, size: limit * MB + 1 }), {
      code: `${purpose}_too_large`,
      limit,
    });
  }
});

test('a photo keeps its shape, and never loses a side', () => {
  assert.deepEqual(photoSize({ width: 3024, height: 4032 }), { width: 1536, height: 2048 });
  assert.deepEqual(photoSize({ width: 9000, height: 1 }), { width: 2048, height: 1 });
});

test('a saved name keeps its words and ends as its type does', () => {
  for (const [name, mime, expected] of [
    ['見積書（髙橋様）①', 'application/pdf', '見積書（髙橋様）①.pdf'],
    ['scan.JPEG', 'image/jpeg', 'scan.JPEG'],
    ['収支 2025.03', 'application/pdf', '収支 2025.03.pdf'],
    ['page.html', 'application/pdf', 'page.html.pdf'],
    ['3/10 見積: 給湯器.csv', undefined, '3_10 見積_ 給湯器.csv'],
    ['', 'image/png', 'file.png'],
  ])
    assert.equal(savedName(name, mime), expected);
});

test('a saved name fits a file system, whatever its characters', () => {
  const name = savedName('𠮷'.repeat(100), 'application/pdf');
  assert.ok(name.isWellFormed() && Buffer.byteLength(`${name}.part`) <= 255);
});
