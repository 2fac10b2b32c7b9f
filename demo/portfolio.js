// Invented people and buildings. A room is [label, layout, area, rent, tenant]; one with no tenant is vacant.

export const COMPANY = { name: 'さくら不動産管理', manager: 'manager@example.com', managerName: '田中 誠' };

export const OWNERS = [
  {
    name: '佐藤 花子',
    email: 'owner@example.com',
    months: 24,
    buildings: [
      {
        name: 'さくらハイツ',
        code: 'A-001',
        addressText: '東京都世田谷区桜新町2-14-3',
        buildingType: 'apartment',
        commonFee: 4000,
        tax: 86_000,
        rooms: [
          ['101', '1K', 24.8, 78_000, 'Y. K. 様'],
          ['102', '1K', 24.8, 76_000, 'M. S. 様'],
          ['103', '1K', 26.1, 80_000],
          ['201', '1DK', 31.5, 92_000, 'T. N. 様'],
          ['202', '1DK', 31.5, 92_000, 'A. I. 様'],
          ['203', '1LDK', 38.2, 108_000, 'H. W. 様'],
        ],
      },
      {
        name: 'メゾン髙橋',
        code: 'A-002',
        addressText: '神奈川県川崎市中原区木月1-8-12',
        buildingType: 'apartment',
        commonFee: 5000,
        parking: 15_000,
        tax: 71_000,
        rooms: [
          ['101', '2LDK', 52.4, 125_000, 'R. F. 様'],
          ['102', '2LDK', 52.4, 122_000, 'K. O. 様'],
          ['201', '2LDK', 54, 130_000, 'S. M. 様'],
          ['202', '2LDK', 54, 130_000, 'N. A. 様'],
        ],
      },
      {
        name: '青葉台テラス',
        code: 'A-003',
        addressText: '神奈川県横浜市青葉区青葉台1-22-5',
        buildingType: 'commercial',
        commonFee: 10_000,
        tax: 64_000,
        rooms: [
          ['1階 店舗', '店舗', 68, 198_000, 'ベーカリー'],
          ['2階 事務所', '事務所', 61.5, 143_000, '設計事務所'],
        ],
      },
    ],
  },
  {
    name: '鈴木 一郎',
    months: 3,
    latestIsDraft: true,
    buildings: [
      {
        name: 'コーポ鈴木',
        code: 'B-001',
        addressText: '東京都杉並区和泉3-5-9',
        buildingType: 'apartment',
        commonFee: 3000,
        tax: 38_000,
        rooms: [
          ['101', '1R', 19.5, 62_000, 'D. T. 様'],
          ['102', '1R', 19.5, 62_000],
          ['201', '1K', 22, 68_000, 'E. H. 様'],
        ],
      },
    ],
  },
  {
    name: '有限会社 山本商事',
    months: 0,
    buildings: [
      {
        name: '山本邸 離れ',
        code: 'C-001',
        addressText: '東京都調布市深大寺元町4-2-1',
        buildingType: 'house',
        rooms: [['戸建', '3LDK', 84.3, 165_000, 'J. U. 様']],
      },
    ],
  },
];

/** One-off lines, by building code and how many months ago: [category, amount, room, label, memo]. */
export const ONE_OFFS = {
  'A-001': {
    3: [['repair', 148_500, '103', '原状回復', 'クロス張替え・クリーニング']],
    8: [['other_income', 92_000, '201', '更新料']],
    16: [['repair', 33_000, null, null, '階段灯の交換']],
  },
  'A-002': {
    5: [['other_expense', 27_500, null, '消防点検']],
    7: [['repair', 1_485_000, null, '外壁塗装', '足場代を含む']],
    10: [['other_income', 130_000, '202', '礼金']],
  },
  'A-003': {
    6: [['other_expense', 46_200, null, '火災保険']],
    13: [['repair', 286_000, '1階 店舗', null, 'シャッター修理']],
  },
};
