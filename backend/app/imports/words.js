// The words that offices use for columns and items. Whatever is not here is asked about.
import { CATEGORIES, LANGUAGES } from '#common/enums.js';
import { foldSpelling } from '#common/text.js';
import { translator } from '../support/translate.js';
import { memoized } from './memoized.js';

/** The form in which words and names are compared. */
export const keyOf = memoized((text) =>
  foldSpelling(text)
    .replace(/[\s_・]|[.:。]$/g, '')
    .replace(/[−‐‑–—―]/g, '-'),
);

const dictionary = (groups) =>
  new Map(
    Object.entries(groups).flatMap(([meaning, words]) =>
      words.split(/\s+/).map((word) => [keyOf(word), meaning]),
    ),
  );

const termsFor = (term) => LANGUAGES.map((language) => keyOf(translator(language)(`terms.${term}`)));

const ROLES = dictionary({
  property:
    '物件 物件名 物件名称 建物 建物名 建物名称 マンション名 property property_name building building_name',
  code: '物件コード 物件番号 物件CD 物件No 物件ID 建物コード property_code building_code property_id code',
  room: `号室 部屋 部屋番号 部屋No 部屋名 室番号 号室番号 区画 room room_no room_number room_label unit unit_no
    unit_number`,
  month:
    '年月 月 対象月 対象年月 計上月 計上年月 月度 month year_month target_month statement_month posting_month period',
  date: '日付 年月日 計上日 取引日 入金日 支払日 date',
  item: '項目 項目名 科目 科目名 勘定科目 費目 item item_name category account',
  direction: '区分 収支区分 入出金区分 direction',
  amount: '金額 amount',
  income: '収入 収入額 収入金額 入金 入金額 income revenue receipt receipts money_in',
  expense: '支出 支出額 支出金額 出金 出金額 支払額 expense expenses expenditure money_out',
  memo: '備考 摘要 メモ memo note notes remark remarks description comment comments',
  ignore: `No 番号 連番 # 入居者 入居者名 契約者 契約者名 借主 オーナー オーナー名 家主 所有者 住所 所在地 間取り 面積 状況
    入居状況 契約開始日 契約終了日 残高 差引残高 tenant tenant_name owner owner_name address balance`,
});

const ITEMS = dictionary({
  rent: '家賃 賃料 賃貸料 家賃収入 賃料収入 月額賃料 日割家賃 日割り家賃',
  common_fee: '共益費 common_area_fee',
  parking: '駐車場 駐車場代 駐車場料 駐車料 駐車料金 駐車場使用料 駐輪場 駐輪場代 parking_fee',
  other_income: '礼金 更新料 権利金 雑収入 その他収入 key_money renewal_fee',
  management_fee: '管理手数料 管理料 管理委託費 管理委託料 管理委託手数料',
  repair: '修繕費 修繕 修理費 原状回復 原状回復費 原状回復工事 リフォーム リフォーム費 repairs',
  utilities: '共用電気代 共用部電気代 共用水道代 水道光熱費 光熱費',
  tax: '固定資産税 都市計画税 租税公課 property_tax',
  other_expense:
    '清掃費 清掃料 広告費 広告料 振込手数料 消防点検 消防点検費 火災保険 火災保険料 雑費 その他支出 cleaning',
  neither: `敷金 保証金 預り金 預かり金 預り敷金 敷金返還 敷金返金 保証金返還 繰越 繰越金 繰越額 前月繰越 前月繰越金 前期繰越
    次月繰越 翌月繰越 送金 送金額 ご送金額 お振込額 オーナー送金 オーナー送金額 差引送金額 deposit security_deposit
    carry_forward carried_forward brought_forward remittance`,
});

/** The app's own names for the categories. A line with one of these needs no label. */
const CATEGORY_NAMES = new Map(
  CATEGORIES.flatMap((category) =>
    [keyOf(category), ...termsFor(`category.${category}`)].map((name) => [name, category]),
  ),
);

/** What tenants pay and owners pay under the same name. */
const EITHER_WAY = new Map([
  ['管理費', { income: 'common_fee', expense: 'management_fee' }],
  ['水道料', { income: 'other_income', expense: 'utilities' }],
  ['水道代', { income: 'other_income', expense: 'utilities' }],
  ['町会費', { income: 'other_income', expense: 'other_expense' }],
  ['町内会費', { income: 'other_income', expense: 'other_expense' }],
  ['更新手数料', { income: 'other_income', expense: 'other_expense' }],
  ['その他', { income: 'other_income', expense: 'other_expense' }],
]);

const WHOLE_BUILDING = new Set([
  ...termsFor('wholeBuilding'),
  ...'- 共用 共用部 共用部分 共有部 共通 全体 建物 一棟 common commonarea building'.split(' '),
]);

const BRACKETS = /[([【][^)\]】]*[)\]】]$/;
const YEN_UNIT = /[([【](単位:?)?(円|¥|\\|yen|jpy|税込み?|[,、/])+[)\]】]$/;
const MONTH_PART = /^(\d{1,2}|当|今)月分|\(?\d{1,2}月分\)?$/;
const TOTAL =
  /(合計|小計|総計|累計|総額)(金?額)?(\(.*\))?$|^(収入|支出|入金|出金|物件|月)?計$|^(差引|収支)(収支|金?額)?$|^(grand|sub-?)?totals?(income|expenses?)?$|^(net|sum)$/;

export const AMOUNT_ROLES = ['amount', 'income', 'expense'];

/** An item's name without its month or unit. Other words in brackets stay, as they can change its meaning. */
export const itemKeyOf = memoized((text) => keyOf(text).replace(YEN_UNIT, '').replace(MONTH_PART, ''));

/** A category, `neither`, `{income, expense}` for a word that goes either way, or undefined. */
export const meaningOf = (itemKey) =>
  ITEMS.get(itemKey) ?? EITHER_WAY.get(itemKey) ?? CATEGORY_NAMES.get(itemKey);

export const isCategoryName = (text) => CATEGORY_NAMES.has(keyOf(text));
export const isWholeBuilding = (text) => WHOLE_BUILDING.has(keyOf(text));
export const looksLikeRoom = (text) =>
  /^[a-z]?-?\d{1,4}[a-z]?(号室?)?$/.test(keyOf(text)) || isWholeBuilding(text);
export const isDitto = (text) => /^(〃|同上|々|″|")$/.test(text);
export const isDash = (text) => /^[¥￥\\\s]*[-−‐–—―ー－]+$/.test(text);
export const isLargeUnit = (text) => /(^|[([【]|単位[:は]?)(千|万|百万)円|inthousands/.test(keyOf(text));

export const isUnearned = memoized((text) =>
  /^[([【<※*]?(空き?(室|家|部屋)?|募集|未収金?|未入金|未納|滞納|vacant|unpaid)中?[)\]】>]?$/.test(
    itemKeyOf(text),
  ),
);

export const isNet = (text) => /差引|収支|^net/.test(keyOf(text));

export const isTotal = memoized(
  (text) =>
    /\s(計|(sub)?total)$/i.test(text) || TOTAL.test(keyOf(text).replace(/^[【[<(](.*)[】\]>)]$/, '$1')),
);

/** What a column with this heading holds. `items` is a column of amounts for the item that it names. */
export function roleOf(heading) {
  const key = itemKeyOf(heading);
  if (ROLES.has(key)) return ROLES.get(key);
  if (meaningOf(key)) return 'items';
  if (isTotal(key)) return 'ignore';
  const role = ROLES.get(key.replace(BRACKETS, ''));
  return AMOUNT_ROLES.includes(role) ? undefined : role;
}

/** `income` or `expense` if the text says just that, as in 収入 or 支出の部. */
export function directionIn(text) {
  const role = ROLES.get(
    keyOf(text)
      .replace(/[【】[\]<>■●◆]/g, '')
      .replace(/の部$|項目$|合?計$|^total/, ''),
  );
  return role === 'income' || role === 'expense' ? role : undefined;
}
