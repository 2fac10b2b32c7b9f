export default {
  title: '物件', count_other: '{{count}}物件',
  occupancy: '入居率 {{percent}}（{{occupiedCount}}/{{roomCount}}室）',
  none: '物件はまだ登録されていません', noneHint: '管理会社が登録すると、ここに表示されます。',
  name: '物件名', address: '所在地', buildingType: '建物の種類', code: '物件コード', codeHint: '自社の管理番号です。取り込みの際、物件名の代わりに使えます。',
  seeReports: '収支を見る', archivedHint: 'この物件は管理を終了しています。収支報告と書類は引き続きご覧いただけます。',
  rooms: '部屋', noRooms: '部屋はまだ登録されていません', roomLabel: '部屋番号・名称', layout: '間取り', layoutHint: '例：1K、2LDK', area: '面積', areaM2: '面積 m²', askingRent: '募集賃料', status: '状況',
  currentContract: '現在の契約', pastContracts: '過去の契約', noContract: '契約中の契約はありません。',
  tenant: '入居者', tenantHint: 'オーナー様に表示されます。イニシャルでも構いません。', startDate: '契約開始日', endDate: '契約終了日', openEnded: '定めなし', term: '{{from}}〜{{to}}', contractRent: '賃料', deposit: '敷金',
  contractStatusHint: '終了日を過ぎても自動では終了しません。「終了」にすると空室になります。',
  addProperty: '物件を追加', editProperty: '物件を編集', addRoom: '部屋を追加', editRoom: '部屋を編集', addContract: '契約を追加', editContract: '契約を編集', saveAndAdd: '保存して次の部屋へ',
  remove: { properties: 'この物件を削除しますか？', rooms: 'この部屋を削除しますか？', contracts: 'この契約を削除しますか？' },
  removeHint: {
    properties: '収支報告・確認依頼・書類がある場合は「管理終了」となり、記録は残ります。',
    rooms: '収支報告や確認依頼で使われている場合は「管理終了」となり、記録は残ります。',
    contracts: '誤って登録した場合のみ削除してください。退去の場合は、状況を「終了」に変更します。',
  },
  deleted: '削除しました', archived: '管理終了にしました。過去の記録は残ります。',
};
