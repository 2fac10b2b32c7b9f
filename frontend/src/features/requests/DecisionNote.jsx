import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useRequest } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';
import { EVENT_LOOKS } from './looks';
import { useStyles } from './requests.styles';

/** A decision or withdrawal in chat, with its comment. It opens the request. */
export function DecisionNote({ message: { requestId, senderRole, senderName, text } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const { data: request } = useRequest(requestId);
  // The message can arrive a moment before the request's new status.
  const decision = request?.decidedAt ? request.status : null;
  const event = senderRole === 'manager' ? 'withdrawn' : decision;
  return (
    <Card onPress={() => navigation.navigate('RequestDetail', { requestId })} testID="decision-note">
      <Row>
        <Badge
          {...EVENT_LOOKS[event]}
          label={t(event ? `terms.requestEvent.${event}` : 'requests.answeredBy', { name: senderName })}
        />
      </Row>
      <Text bold>{request?.title ?? t('requests.request')}</Text>
      {Boolean(text) && <Text style={styles.quote}>{text}</Text>}
    </Card>
  );
}
