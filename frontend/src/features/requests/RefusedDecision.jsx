import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { useAction } from '../../hooks/useAction';
import { useOutbox } from '../../hooks/useOutbox';
import { useRequest, useUnsentDecisions } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';

/** Why the server refused a decision, with the owner's comment. It stays until they close it. `named` adds the request's title. */
export function RefusedDecision({ item: { id, payload, error }, named }) {
  const { t } = useText();
  const confirm = useConfirm();
  const { outbox } = useOutbox();
  const { requestId, decision, comment } = payload;
  const { data: request } = useRequest(requestId);

  const sendToChat = useAction(
    async () => {
      const { threadId } = request;
      await outbox.add({
        kind: 'message',
        lane: `thread:${threadId}`,
        payload: { threadId, requestId, text: comment },
      });
      await outbox.discard(id);
    },
    { success: t('requests.refused.movedToChat') },
  );

  async function close() {
    const question = {
      title: t('requests.refused.closeTitle'),
      message: t('requests.refused.closeHint'),
      confirmLabel: t('app.close'),
    };
    if (!comment || (await confirm(question))) await outbox.discard(id);
  }

  return (
    <Notice
      tone="red"
      title={error.message}
      message={t(`requests.refused.${decision}`)}
      testID="decision-refused"
    >
      {named && request && (
        <Text bold tone="red">
          {request.title}
        </Text>
      )}
      {Boolean(comment) && (
        <Text tone="red" selectable>
          {t('requests.yourComment', { comment })}
        </Text>
      )}
      <Row wrap>
        {Boolean(comment) && request && (
          <Button
            grow
            variant="secondary"
            label={t('requests.refused.sendToChat')}
            busy={sendToChat.isPending}
            onPress={() => sendToChat.mutate()}
            testID="refused-to-chat"
          />
        )}
        <Button grow variant="secondary" label={t('app.close')} onPress={close} testID="refused-close" />
      </Row>
    </Notice>
  );
}

/** Every refused decision, for a page that is not about one request. */
export const RefusedDecisions = () =>
  useUnsentDecisions().refused.map((item) => <RefusedDecision key={item.id} item={item} named />);
