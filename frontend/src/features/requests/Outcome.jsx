import { Notice } from '../../components/Notice';
import { useQueuedDecision } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';
import { EVENT_LOOKS } from './looks';

/** Where a request's answer stands: on its way, or on record. It is pinned where the buttons were. */
export function Outcome({ request }) {
  const { t, instant } = useText();
  const queued = useQueuedDecision(request);
  if (queued)
    return (
      <Notice
        tone="amber"
        icon="cloud-upload-outline"
        role="status"
        title={t(`requests.queued.${queued.payload.decision}`)}
        message={t('requests.queued.hint')}
        testID="request-outcome"
      />
    );
  const { name, at } = request.history.find(({ event }) => event === request.status);
  return (
    <Notice
      {...EVENT_LOOKS[request.status]}
      role="status"
      title={t(`requests.outcome.${request.status}`)}
      message={`${instant(at)} · ${name}`}
      testID="request-outcome"
    />
  );
}
