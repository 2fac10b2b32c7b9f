import { View } from 'react-native';
import { savedName } from '#common/files.js';
import { Card, Section } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { ExportButtons } from '../viewer/ExportButtons';
import { EVENT_LOOKS } from './looks';
import { useStyles } from './requests.styles';

function Event({ entry: { event, name, at, note }, last }) {
  const styles = useStyles();
  const { t, instant } = useText();
  const { icon, tone } = EVENT_LOOKS[event];
  return (
    <Row gap="md" align="stretch">
      <View style={styles.rail}>
        <IconTile round name={icon} tone={tone} size={32} />
        {!last && <View style={styles.railLine} />}
      </View>
      <Column grow gap="xs" style={[styles.event, !last && styles.eventAbove]}>
        <Text bold>{t(`terms.requestEvent.${event}`, { name })}</Text>
        <Text size="small" color="secondary">
          {instant(at)}
        </Text>
        {Boolean(note) && <Text style={styles.quote}>{note}</Text>}
      </Column>
    </Row>
  );
}

/** Who did what and when, and the same as a PDF to keep. */
export function RequestHistory({ request: { id, title, history } }) {
  const { t } = useText();
  return (
    <Section title={t('requests.history')}>
      <Card>
        <View testID="request-history">
          {history.map((entry, index) => (
            <Event key={index} entry={entry} last={index === history.length - 1} />
          ))}
        </View>
      </Card>
      <Text size="small" color="secondary">
        {t('requests.recordHint')}
      </Text>
      <ExportButtons
        path={`/requests/${id}/record`}
        name={savedName(t('requests.recordName', { title }), 'application/pdf')}
        saveLabel={t('requests.saveRecord')}
        testID="record"
      />
    </Section>
  );
}
