import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareNames, isBlank, matchesSearch, searchTextOf } from '../text.js';

test('names sort naturally', () => {
  assert.deepEqual(['1001', '１０２', 'B1', '101', 'a2'].sort(compareNames), [
    '101',
    '１０２',
    '1001',
    'a2',
    'B1',
  ]);
});

test('search ignores width, case, kana and spacing', () => {
  const record = searchTextOf('佐藤 花子', 'ｻｸﾗハイツ １０１');
  assert.deepEqual(
    ['佐藤花子', 'さくら 101', '佐藤 102'].map((query) => matchesSearch(record, query)),
    [true, true, false],
  );
});

test('a name’s old kanji are found by the everyday ones, and the reverse', () => {
  assert.ok(matchesSearch(searchTextOf('メゾン髙橋', '山﨑'), '高橋 山崎'));
  assert.ok(matchesSearch(searchTextOf('渡辺'), '渡邊'));
});

test('an amount is found with or without its commas', () => {
  const record = searchTextOf('請求 1,176,000円', '内金 50000円');
  assert.deepEqual(
    ['1176000円', '５０，０００', '1176001'].map((query) => matchesSearch(record, query)),
    [true, true, false],
  );
});

test('an ideographic space is blank', () => {
  assert.deepEqual(['\u3000\n', null, ' a'].map(isBlank), [true, true, false]);
});
