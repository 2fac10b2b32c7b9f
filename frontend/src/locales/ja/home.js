export default { empty: '管理会社からの情報はまだありません' };
