import { Group } from '../../components/Card';
import { AbsentRow } from '../../components/States';
import { Text } from '../../components/Text';
import { useUser } from '../../contexts/SessionContext';
import { useQueuedDecision, useRequest } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';
import { RequestRow } from './RequestRow';

function Prompt({ request }) {
  const { t } = useText();
  const { role } = useUser();
  const queued = useQueuedDecision(request);
  if (role !== 'owner' || request.status !== 'pending' || queued) return null;
  return (
    <Text bold color="brandText" align="center">
      {t('requests.review')}
    </Text>
  );
}

/** A request in chat. It holds only the id and reads the live record. */
export function RequestCard({ requestId }) {
  const { t } = useText();
  const query = useRequest(requestId);
  const request = query.data;
  if (request)
    return (
      <RequestRow request={request} testID="request-card">
        <Prompt request={request} />
      </RequestRow>
    );
  return (
    <Group testID="request-card">
      <AbsentRow icon="clipboard-check-outline" title={t('requests.request')} query={query} />
    </Group>
  );
}
