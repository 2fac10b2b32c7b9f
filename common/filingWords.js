// What offices call their documents. `names` say what a document is (見積書); `topics` only what it is about
// (点検), and count when there is no name: 消防点検見積 is a quotation. Words are parted by commas, and are
// matched whatever their width, case, spacing or kana. An English word also matches its plural.
export const FILING_WORDS = {
  statement: {
    names: `収支報告, 収支明細, 収支計算, 収支内訳, 収支表, 収支一覧, 収支レポート, 収支実績, 送金明細, 送金案内, 送金通知,
      送金報告, 送金のご案内, 送金のお知らせ, 家賃明細, 賃料明細, 入金明細, 入出金明細, 入金報告, 振込明細, 振込通知, 支払明細,
      支払通知, 支払調書, 精算書, 清算書, 精算明細, 月次報告, 月次レポート, 管理報告, 運用報告, 運営報告, 決算報告, 損益計算,
      レントロール, オーナーレポート, PMレポート, マンスリーレポート,
      statement, stmt, rent roll, remittance advice, monthly report, owner report, income report, financial report,
      income and expenditure, income and expense, profit and loss, p&l, cash flow`,
    topics: `収支, 送金, 月次, 月報, 入金, 集金, 精算, 清算, 明細, 決算, 家賃台帳, 賃料台帳,
      remittance, ledger, payout, income, shushi, shuushi, syushi, soukin, sokin, meisai`,
  },
  quotation: {
    names: `見積, 見積書, みつもり, 見つもり, 積算書, quotation, quote, estimate, bid, mitsumori, mitumori, mitsumorisho`,
    topics: `概算, 積算, 工事費内訳, pricing, est`,
  },
  inspection: {
    names: `点検報告, 点検結果, 点検記録, 点検表, 点検票, 点検簿, 検査報告, 検査結果, 検査済証, 検査成績, 調査報告, 調査結果,
      診断報告, 診断結果, 診断書, 巡回報告, 清掃報告, 作業報告, 完了報告, 立会報告, 立会い報告, 定期報告,
      inspection report, inspection result, condition report, survey report, safety certificate`,
    topics: `点検, 検査, 調査, 診断, 巡回, 立会, 立ち会い, 現況確認, 建物状況, 現地確認, 貯水槽清掃, 受水槽清掃, チェックリスト,
      チェックシート, インスペクション,
      inspection, checklist, survey, walkthrough, safety check, maintenance report, tenken, kensa`,
  },
  contract: {
    names: `契約書, 覚書, 合意書, 協定書, 念書, 約款, 重要事項説明, 重説, 保険証券,
      agreement, addendum, amendment, keiyakusho, keiyakusyo`,
    topics: `契約, けいやく, 賃貸借, 定期借家, 管理委託, 管理受託, サブリース, マスターリース, 特約, 更新通知, 更新案内, 更新のご案内, 更新書類, 解約,
      contract, lease, sublease, tenancy, renewal, keiyaku`,
  },
  application: {
    names: `申込, 申し込み, 申し込, もうしこみ, 申請書, 審査結果, 審査書類,
      application, moushikomi, moshikomi, moushikomisho, moshikomisho`,
    topics: `申請, 審査, 入居希望, 入居者情報, applicant, screening`,
  },
  other: {
    names: `請求書, 領収書, 領収証, 納品書, 注文書, 発注書, 提案書, 納税通知, 課税明細, 議事録, 取扱説明書, 保証書, 図面, 間取, チラシ,
      invoice, receipt, proposal, floor plan, manual, warranty, minutes, seikyusho, seikyuusho`,
    topics: `請求, 領収, 提案`,
  },
};
