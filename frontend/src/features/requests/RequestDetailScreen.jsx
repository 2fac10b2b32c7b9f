import { useQueuedDecision } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';
import { Answer, AskButton, DecisionButtons } from './Answer';
import { Outcome } from './Outcome';
import { RequestPage } from './RequestPage';
import { useDecision } from './useDecision';
import { WithRequest } from './WithRequest';

function OwnerView({ request }) {
  const { t } = useText();
  const { decide, field } = useDecision(request);
  const queued = useQueuedDecision(request);
  const open = request.status === 'pending' && !queued;
  return (
    <RequestPage
      request={request}
      footer={open ? <DecisionButtons decide={decide} /> : <Outcome request={request} />}
    >
      {open ? (
        <Answer request={request} field={field} />
      ) : (
        <AskButton request={request} label={t('requests.ask')} />
      )}
    </RequestPage>
  );
}

export const RequestDetailScreen = ({ route }) => (
  <WithRequest id={route.params.requestId}>{(request) => <OwnerView request={request} />}</WithRequest>
);
