import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { canReissue, wasRemindedOn } from '#common/requests.js';
import { withdrawal } from '#common/schemas/requests.js';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AskButton } from '../../features/requests/Answer';
import { Outcome } from '../../features/requests/Outcome';
import { RequestPage } from '../../features/requests/RequestPage';
import { requestFacts } from '../../features/requests/useDecision';
import { WithRequest } from '../../features/requests/WithRequest';
import { useRefresh } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import { newClientId } from '../../services/device/ids';
import { remindOfRequest, withdrawRequest } from '../../services/requests';
import { useConfirmedAction } from '../parts/useConfirmedAction';

function WithdrawSheet({ request, onClose }) {
  const { t } = useText();
  const refresh = useRefresh();
  const [clientId] = useState(newClientId);
  const form = useSchemaForm(withdrawal, { note: '' });
  const withdraw = ({ note }) =>
    withdrawRequest(request.id, { clientId, note }).finally(() => refresh('requests', 'home'));
  return (
    <FormSheet
      title={t('requests.withdraw.title')}
      submitLabel={t('requests.withdraw.action')}
      danger
      form={form}
      onSave={withdraw}
      onClose={onClose}
    >
      <Text color="secondary">{t('requests.withdraw.hint')}</Text>
      <Facts items={requestFacts(t, request)} />
      <Field form={form} name="note" as={TextField} multiline optional label={t('requests.withdrawalNote')} />
    </FormSheet>
  );
}

function PendingActions({ request, onWithdraw }) {
  const { t } = useText();
  const reminded = wasRemindedOn(request, useToday());
  const remind = useConfirmedAction(() => remindOfRequest(request.id), {
    refresh: ['requests'],
    success: t('requests.remind.done'),
  });
  const question = {
    title: t('requests.remind.title', { name: request.ownerName }),
    message: t('requests.remind.hint'),
    confirmLabel: t('requests.remind.action'),
  };
  return (
    <Row wrap gap="md">
      <Button
        grow
        variant="dangerOutline"
        label={t('requests.withdraw.action')}
        onPress={onWithdraw}
        testID="request-withdraw"
      />
      <Button
        grow
        icon="bell-outline"
        label={t(reminded ? 'requests.remind.today' : 'requests.remind.action')}
        disabled={reminded}
        busy={remind.busy}
        onPress={() => remind.ask(question)}
        testID="request-remind"
      />
    </Row>
  );
}

function ClosedActions({ request }) {
  const navigation = useNavigation();
  const { t } = useText();
  return (
    <>
      <Outcome request={request} />
      {canReissue(request) && (
        <Button
          icon="refresh"
          label={t('requests.reissue')}
          onPress={() => navigation.push('RequestComposer', { replacesId: request.id })}
          testID="request-reissue"
        />
      )}
    </>
  );
}

function ManagerView({ request }) {
  const { t } = useText();
  const [withdrawing, setWithdrawing] = useState(false);
  const footer =
    request.status === 'pending' ? (
      <PendingActions request={request} onWithdraw={() => setWithdrawing(true)} />
    ) : (
      <ClosedActions request={request} />
    );
  return (
    <RequestPage request={request} footer={footer}>
      <AskButton request={request} label={t('requests.discuss')} />
      {withdrawing && <WithdrawSheet request={request} onClose={() => setWithdrawing(false)} />}
    </RequestPage>
  );
}

export const SentRequestScreen = ({ route }) => (
  <WithRequest id={route.params.requestId}>{(request) => <ManagerView request={request} />}</WithRequest>
);
