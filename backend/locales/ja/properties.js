export default {
  errors: {
    property_archived: 'この物件は管理終了のため変更できません。',
    room_archived: 'この部屋は管理終了のため変更できません。',
    owner_fixed: '物件のオーナーは変更できません。管理を終了してから、新しく登録してください。',
    property_has_contract: 'この物件には契約中の部屋があります。先に契約を終了してください。',
    room_has_contract: 'この部屋は契約中です。先に契約を終了してください。',
    contract_exists: 'この部屋にはすでに契約中の契約があります。',
  },
};
