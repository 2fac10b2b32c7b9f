import { useNavigation } from '@react-navigation/native';
import { placeOf } from '#common/requests.js';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { RequestBadges } from './RequestBadges';
import { useStyles } from './requests.styles';

/** A request in a list or in chat. It opens the detail. */
export function RequestRow({ request, showOwner, children, testID = 'request-row' }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, day } = useText();
  const { id, title, amount, dueDate, ownerName } = request;
  return (
    <Card onPress={() => navigation.navigate('RequestDetail', { requestId: id })} testID={testID}>
      <RequestBadges request={request} />
      <Row>
        <Column grow gap="xs">
          <Text bold size="heading">
            {title}
          </Text>
          <Text color="secondary">{showOwner ? `${ownerName} · ${placeOf(request)}` : placeOf(request)}</Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Divider />
      <Row spread wrap gap="xs">
        <Text size="small" color="secondary" style={styles.shrink}>
          {dueDate ? t('requests.due', { day: day(dueDate) }) : t('requests.noDueDate')}
        </Text>
        {amount !== null && <Yen bold size="heading" amount={amount} style={styles.figure} />}
      </Row>
      {children}
    </Card>
  );
}
