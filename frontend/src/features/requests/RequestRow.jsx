import { useNavigation } from '@react-navigation/native';
import { placeOf } from '#common/requests.js';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { RequestBadges } from './RequestBadges';
import { useStyles } from './requests.styles';

const ownerAndPlace = (request) => `${request.ownerName} · ${placeOf(request)}`;

const dueText = ({ t, day }, { dueDate }) =>
  dueDate ? t('requests.due', { day: day(dueDate) }) : t('requests.noDueDate');

/** A request in a list or in chat. It opens the detail. */
export function RequestRow({ request, showOwner, children, testID = 'request-row' }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const text = useText();
  const { id, title, amount } = request;
  return (
    <Card onPress={() => navigation.navigate('RequestDetail', { requestId: id })} testID={testID}>
      <RequestBadges request={request} />
      <Row>
        <Column grow gap="xs">
          <Text bold size="heading">
            {title}
          </Text>
          <Text color="secondary">{showOwner ? ownerAndPlace(request) : placeOf(request)}</Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Divider />
      <Row spread wrap gap="xs">
        <Text size="small" color="secondary" style={styles.shrink}>
          {dueText(text, request)}
        </Text>
        {amount !== null && <Yen bold size="heading" amount={amount} style={styles.figure} />}
      </Row>
      {children}
    </Card>
  );
}

/** The same across a manager's desk, in columns. */
export function RequestLine({ request }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const text = useText();
  const { id, title, amount } = request;
  return (
    <Card
      onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
      style={styles.line}
      testID="request-row"
    >
      <Column grow gap="xs">
        <Text bold>{title}</Text>
        <Text size="small" color="secondary">
          {ownerAndPlace(request)}
        </Text>
      </Column>
      <Column style={styles.lineBadges}>
        <RequestBadges request={request} />
      </Column>
      <Text size="small" color="secondary" style={styles.lineCell}>
        {dueText(text, request)}
      </Text>
      <Column style={styles.lineCell}>{amount !== null && <Yen bold amount={amount} />}</Column>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}
