import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitByMatches } from '../highlight.js';

const marked = (text, query) =>
  splitByMatches(text, query)
    .map((part) => (part.matches ? `[${part.text}]` : part.text))
    .join('');

test('marks what a search finds, and leaves the text as written', () => {
  assert.equal(marked('１０１号室 ｶﾞｽ給湯器①', '101 がす'), '[１０１]号室 [ｶﾞｽ]給湯器①');
  assert.equal(marked('御 見 積 書', '見積'), '御 [見 積] 書');
  assert.equal(marked('㈱𠮷田 100%', '株 %'), '[㈱]𠮷田 100[%]');
  assert.equal(marked('合計 ¥176,000', '176000'), '合計 ¥[176,000]');
  assert.equal(marked('見積書', ''), '見積書');
});
