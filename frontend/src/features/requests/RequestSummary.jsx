import { placeOf } from '#common/requests.js';
import { Card, Facts, Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useUser } from '../../contexts/SessionContext';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { DocumentCard } from '../documents/DocumentCard';
import { MediaThumb } from '../viewer/MediaThumb';
import { RequestBadges } from './RequestBadges';
import { useStyles } from './requests.styles';

/** What was asked, exactly as it was sent. */
export function RequestSummary({ request }) {
  const styles = useStyles();
  const { t, day } = useText();
  const { role } = useUser();
  const { cramped } = useLayout();
  const { title, body, type, amount, dueDate, documentIds, media } = request;
  return (
    <>
      <Card>
        <RequestBadges request={request} />
        <Text heading size={cramped ? 'heading' : 'title'}>
          {title}
        </Text>
        {amount !== null && (
          <Row spread wrap gap="xs" style={!cramped && styles.amount}>
            <Text color="secondary" style={styles.shrink}>
              {t(`terms.requestAmount.${type}`)}
            </Text>
            <Yen
              bold
              size={cramped ? 'body' : 'figure'}
              amount={amount}
              style={styles.figure}
              testID="request-amount"
            />
          </Row>
        )}
        <Facts
          items={[
            role === 'manager' && [t('requests.owner'), request.ownerName],
            [t('requests.property'), placeOf(request)],
            [t('requests.dueDate'), dueDate && day(dueDate)],
          ]}
        />
      </Card>
      {Boolean(body) && (
        <Section title={t('requests.description')}>
          <Card>
            <Text selectable>{body}</Text>
          </Card>
        </Section>
      )}
      {documentIds.length + media.length > 0 && (
        <Section title={t('requests.attachments')}>
          <Column gap="sm">
            {documentIds.map((id) => (
              <DocumentCard key={id} documentId={id} />
            ))}
            {media.length > 0 && (
              <Row wrap>
                {media.map((item) => (
                  <MediaThumb key={item.id} media={item} size={136} />
                ))}
              </Row>
            )}
          </Column>
        </Section>
      )}
    </>
  );
}
