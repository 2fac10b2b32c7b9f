import { shiftDay, tokyoDay } from '#common/calendar.js';
import { createMessageSender } from '../backend/app/services/chat/sendMessage.js';
import { markRead } from '../backend/app/services/chat/threads.js';
import { decideRequest, withdrawRequest } from '../backend/app/services/requests/requests.js';
import { sendRequest } from '../backend/app/services/requests/sendRequest.js';
import { newId } from '../backend/app/support/ids.js';
import { demoFiles } from './files.js';

/** What passed between the company and its main owner, as `[daysAgo, step]`. */
export function demoStory(ctx, manager, { actor: owner, threadId, buildings: [sakura, maison, aoba] }) {
  const files = demoFiles(ctx, manager);
  const send = createMessageSender(ctx);
  const say = (actor, text, more) =>
    send(actor, { threadId, clientId: newId(), text, mediaIds: [], ...more });
  const decide = ({ id }, decision, comment) =>
    decideRequest(ctx, owner, id, { clientId: newId(), decision, comment });
  const ask = (building, room, days, fields) =>
    sendRequest(ctx, manager, {
      clientId: newId(),
      threadId,
      propertyId: building.property.id,
      roomId: building.roomIds[room],
      dueDate: shiftDay(tokyoDay(), days),
      documents: [],
      mediaIds: [],
      ...fields,
    });
  const file = async (building, docType, text, ...document) =>
    say(manager, text, {
      document: { ...(await files.document(...document)), propertyId: building?.property.id, docType },
    });
  const sent = {};

  return [
    [
      200,
      () =>
        file(null, 'contract', '管理委託契約を更新いたしました。控えをお送りします。', '管理委託契約書', [
          ['契約期間', '2年間'],
          ['管理手数料', '賃料等の5.5%（税込）'],
        ]),
    ],
    [
      130,
      () =>
        file(
          maison,
          'inspection',
          '消防設備の点検が終わりました。不良箇所はございません。',
          '消防設備点検報告書',
          [
            ['物件', maison.name],
            ['消火器', '良'],
            ['誘導灯', '良'],
            ['自動火災報知設備', '良'],
          ],
        ),
    ],
    [
      75,
      async () => {
        sent.aircon = await ask(maison, '201', 7, {
          type: 'repair_quote',
          title: '201号室 エアコンの交換',
          body: '冷暖房が効かないとご連絡がありました。設置から14年が経っており、交換をおすすめします。',
          ...(await files.quotation('エアコン交換見積書', 'メゾン髙橋 201号室', [
            ['ルームエアコン 2.8kW', 88_000],
            ['取付・撤去工事', 27_500],
          ])),
        });
      },
    ],
    [
      74,
      async () => {
        await decide(sent.aircon, 'approved', '早めにお願いします。');
        maison.billed = {
          1: [
            {
              category: 'repair',
              amount: 115_500,
              roomId: maison.roomIds[201],
              memo: 'エアコン交換',
              requestId: sent.aircon.id,
            },
          ],
        };
      },
    ],
    [
      40,
      async () => {
        sent.locker = await ask(sakura, null, 14, {
          type: 'other',
          title: '宅配ボックス設置のご提案',
          body: '103号室の募集を有利にするため、宅配ボックスの設置をご提案します。',
          ...(await files.quotation('宅配ボックス設置見積書', 'さくらハイツ 1階共用部', [
            ['宅配ボックス 4個口', 264_000],
            ['設置工事', 55_000],
          ])),
        });
      },
    ],
    [38, () => decide(sent.locker, 'rejected', '今年は外壁塗装がありましたので、来年あらためて検討します。')],
    [
      20,
      async () => {
        sent.sign = await ask(aoba, null, 10, {
          type: 'repair_quote',
          title: '看板照明の修理',
          body: '1階店舗の看板照明が点灯しません。',
          amount: 24_200,
        });
      },
    ],
    [
      18,
      () =>
        withdrawRequest(ctx, manager, sent.sign.id, {
          note: 'テナント様のご負担で修理されることになりました。',
        }),
    ],
    [
      4,
      async () => {
        const application = await files.document('入居申込書 103号室', [
          ['申込者', 'C. E. 様（29歳・会社員）'],
          ['保証会社', '審査承認済み'],
          ['契約期間', '2年間'],
        ]);
        await ask(sakura, '103', 3, {
          type: 'occupancy_application',
          title: '103号室 入居のお申し込み',
          body: '29歳の会社員の方です。保証会社の審査は通過しています。来月1日からの入居と、2,000円の減額をご希望です。',
          amount: 78_000,
          documents: [application],
        });
      },
    ],
    [
      3,
      async () => {
        const { sentAt } = await say(owner, 'ありがとうございます。家族と相談してお返事します。');
        await markRead(ctx, owner, threadId, { upTo: sentAt });
        await markRead(ctx, manager, threadId, { upTo: sentAt });
        await ctx.db.updateTable('documents').set({ openedAt: sentAt }).execute();
      },
    ],
    [
      1,
      async () => {
        await say(
          manager,
          'さくらハイツ202号室の給湯器から水漏れがあり、本日確認してまいりました。お見積りをお送りします。',
        );
        await ask(sakura, '202', 5, {
          type: 'repair_quote',
          title: '202号室 給湯器の交換',
          body: '本体の下部から水漏れしています。設置から15年が経ち、部品の供給が終わっているため、交換をおすすめします。工事は半日ほどです。',
          mediaIds: [await files.heaterPhoto()],
          ...(await files.quotation('給湯器交換見積書', 'さくらハイツ 202号室', [
            ['ガス給湯器 16号', 132_000],
            ['交換工事', 38_500],
            ['既存機器の処分', 5500],
          ])),
        });
      },
    ],
  ];
}
