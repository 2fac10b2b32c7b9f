import { useNavigation } from '@react-navigation/native';
import { placeOf } from '#common/requests.js';
import { Group, ListRow, Section } from '../components/Card';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { NewDocumentRow } from '../features/documents/NewDocuments';
import { TYPE_LOOKS } from '../features/requests/looks';
import { OverdueBadge } from '../features/requests/RequestBadges';
import { useUnopenedDocuments } from '../hooks/useDocuments';
import { useRequests, useUnsentDecisions } from '../hooks/useRequests';
import { useText } from '../hooks/useText';

/** More would push Properties and Settings out of reach. */
const REQUESTS_SHOWN = 2;

function WaitingRequest({ request }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...TYPE_LOOKS[request.type]}
      title={request.title}
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      testID="home-request"
    >
      <Row wrap>
        <Text size="small" color="secondary" style={{ flexShrink: 1 }}>
          {placeOf(request)}
        </Text>
        <OverdueBadge request={request} />
      </Row>
    </ListRow>
  );
}

/** The most urgent requests and the newest unopened document, each one tap from Home. */
export function NextUp() {
  const { t } = useText();
  const { data: pending = [] } = useRequests({ status: 'pending' });
  const answered = useUnsentDecisions().queued.map(({ payload }) => payload.requestId);
  const requests = pending.filter(({ id }) => !answered.includes(id)).slice(0, REQUESTS_SHOWN);
  // A request's attachments are read from the request.
  const document = useUnopenedDocuments().find(({ requestId }) => !requestId);
  if (requests.length === 0 && !document) return null;
  return (
    <Section title={t('home.nextUp')}>
      <Group>
        {requests.map((request) => (
          <WaitingRequest key={request.id} request={request} />
        ))}
        {document && <NewDocumentRow document={document} testID="home-document" />}
      </Group>
    </Section>
  );
}
