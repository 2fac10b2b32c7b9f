import { isBlank } from '#common/text.js';
import { Notice } from '../../components/Notice';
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
  const unsent = request.status !== 'pending' && !isBlank(field.value);
  // The key returns the page to its top when the outcome changes, which is where a refusal is explained.
  return (
    <RequestPage
      key={`${request.status}:${open}`}
      request={request}
      footer={open ? <DecisionButtons decide={decide} /> : <Outcome request={request} />}
    >
      {unsent && <Notice tone="grey" title={t('requests.unsentComment')} message={field.value} />}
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
