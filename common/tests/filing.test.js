import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { suggestFiling, titleOf } from '../filing.js';
import { MAX_TITLE } from '../limits.js';

const propertiesOf = (...names) => names.map((name) => ({ id: name, name }));
const PROPERTIES = propertiesOf(
  'さくらハイツ',
  'さくらハイツII',
  'メゾン髙橋',
  'Property A',
  'コーポ緑ヶ丘',
  'Lease House',
  'パレス1',
);

function assertSuggests(cases, properties = PROPERTIES) {
  const found = cases.map(([name]) => {
    const { propertyId, docType } = suggestFiling(name, properties);
    return [name, propertyId, docType];
  });
  assert.deepEqual(found, cases);
}

test('reads a name however it is spaced, cased or encoded', () =>
  assertSuggests([
    ['さくらハイツ_給湯器交換見積書.pdf', 'さくらハイツ', 'quotation'],
    ['ｻｸﾗﾊｲﾂ　御 見 積 書.PDF', 'さくらハイツ', 'quotation'],
    ['メゾン髙橋 収支報告書.pdf'.normalize('NFD'), 'メゾン髙橋', 'statement'],
    ['メゾン・高橋_消防設備点検.pdf', 'メゾン髙橋', 'inspection'],
    [encodeURIComponent('さくらハイツ 入居申込書.pdf'), 'さくらハイツ', 'application'],
    ['コ-ポ緑が丘 賃貸借契約書.pdf', 'コーポ緑ヶ丘', 'contract'],
    ['propertyA-RepairQuotes2025.pdf', 'Property A', 'quotation'],
    ['ＰＲＯＰＥＲＴＹ＿Ａ　ＳＴＡＴＥＭＥＮＴ.pdf', 'Property A', 'statement'],
    ['100%見積.pdf', null, 'quotation'],
  ]));

test('the longer of two names wins, and two different ones mean General', () =>
  assertSuggests([
    ['さくらハイツⅡ_見積.pdf', 'さくらハイツII', 'quotation'],
    ['さくらハイツ101号室.pdf', 'さくらハイツ', 'other'],
    ['さくらハイツ・メゾン髙橋 収支.pdf', null, 'statement'],
    ['さくらハイツとさくらハイツII.pdf', null, 'other'],
    ['scan0001.pdf', null, 'other'],
  ]));

test('a name that only looks like a property is not taken for it', () =>
  assertSuggests([
    ['Property Agreement.pdf', null, 'contract'],
    ['パレス10 見積.pdf', null, 'quotation'],
    ['パレス1月分収支.pdf', null, 'statement'],
    ['第2メゾン髙橋 見積.pdf', null, 'quotation'],
    ['さくらハイツIII.pdf', null, 'other'],
    ['Lease House photos.pdf', 'Lease House', 'other'],
    ['press release.pdf', null, 'other'],
  ]));

test('a numbered sister building is not taken for the one that has no number', () =>
  assertSuggests([
    ['メゾン髙橋第3 見積.pdf', null, 'quotation'],
    ['メゾン髙橋第二_見積.pdf', null, 'quotation'],
    ['メゾン髙橋弐番館.pdf', null, 'other'],
    ['メゾン髙橋 新館.pdf', null, 'other'],
    ['メゾン髙橋Ⅳ.pdf', null, 'other'],
    ['第10メゾン髙橋.pdf', null, 'other'],
    ['メゾン髙橋第3・さくらハイツ.pdf', null, 'other'],
    ['Property A Annex.pdf', null, 'other'],
    ['メゾン髙橋 第12回点検.pdf', 'メゾン髙橋', 'inspection'],
    ['メゾン髙橋 第2四半期収支.pdf', 'メゾン髙橋', 'statement'],
    ['メゾン髙橋 第2駐車場.pdf', 'メゾン髙橋', 'other'],
  ]));

test('a sister building that goes by a digit or a suffix alone means General', () =>
  assertSuggests(
    [
      ['さくらハイツ2_見積書.pdf', null, 'quotation'],
      ['さくらハイツ２消防点検.pdf', null, 'inspection'],
      ['さくらハイツⅠ・Ⅱ 収支.pdf', null, 'statement'],
      ['サンハイツA棟・B棟 見積.pdf', null, 'quotation'],
      ['サンハイツA棟 見積.pdf', 'サンハイツA棟', 'quotation'],
      ...['2階', '2F', '202', '2月分', '3部屋', '2ヶ所', '1・2月分', ' (2)', '_2'].map((rest) => [
        `さくらハイツ${rest}.pdf`,
        'さくらハイツ',
        'other',
      ]),
    ],
    propertiesOf('さくらハイツ', 'さくらハイツⅡ', 'サンハイツA棟', 'サンハイツB棟'),
  ));

test('what a document is outranks what it is about', () =>
  assertSuggests([
    ['消防点検見積.pdf', null, 'quotation'],
    ['見積明細.pdf', null, 'quotation'],
    ['賃貸借契約申込書.pdf', null, 'application'],
    ['保守点検契約書.pdf', null, 'contract'],
    ['消防点検請求書.pdf', null, 'other'],
    ['見積書（契約書添付）.pdf', null, 'quotation'],
    ['Quote for service agreement.pdf', null, 'quotation'],
    ['Lease application.pdf', null, 'application'],
  ]));

// The names are invented and model-labelled.
test('files the names that offices use', () =>
  assertSuggests(
    parse(fs.readFileSync(new URL('./officeNames.csv', import.meta.url)), { from: 2 }).map(
      ([name, property, docType]) => [name, property || null, docType],
    ),
    propertiesOf(
      ...[
        'グランメール青葉台',
        'グランメール青葉台弐番館',
        'ヴィラ・ソレイユ',
        '第一山﨑ビル',
        '第二山﨑ビル',
      ],
      ...['ひまわり荘', 'Maple Court', 'Maple Court West', 'サンライズ21', '自由が丘テラス'],
    ),
  ));

test('an archived property is never suggested, and gives way to a current one of its name', () => {
  const archived = (name) => ({ id: 'old', name, archivedAt: '2025-01-01T00:00:00.000Z' });
  assertSuggests([['さくらハイツ東.pdf', null, 'other']], [archived('さくらハイツ東'), ...PROPERTIES]);
  assertSuggests([['メゾン髙橋.pdf', 'メゾン髙橋', 'other']], [archived('メゾン髙橋'), ...PROPERTIES]);
  assertSuggests([['メゾン髙橋.pdf', null, 'other']], [{ id: 'twin', name: 'メゾン髙橋' }, ...PROPERTIES]);
});

test('the text settles only what the name leaves open', () => {
  const text = '御見積書 物件名:メゾン髙橋 契約書は別途お送りします';
  const folderOf = (name) => Object.values(suggestFiling(name, PROPERTIES, text)).slice(1, 3);
  assert.deepEqual(folderOf('scan0001.pdf'), ['メゾン髙橋', 'quotation']);
  assert.deepEqual(folderOf('さくらハイツ.pdf'), ['さくらハイツ', 'quotation']);
  assert.deepEqual(folderOf('請求書.pdf'), ['メゾン髙橋', 'other']);
});

test('the title is the name as written, without its extension', () => {
  assert.equal(titleOf('見積書（髙橋様）①.PDF'), '見積書（髙橋様）①');
  assert.equal(titleOf('2025.03.pdf'), '2025.03');
  assert.equal(titleOf('.pdf'), '.pdf');
  assert.equal(titleOf(`a${'𠮷'.repeat(150)}.pdf`).length, MAX_TITLE - 1);
});

test('any name and any property name can be read', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anyText, anyText, (name, property) => Boolean(suggestFiling(name, propertiesOf(property)))),
  );
});
