import { useNavigation } from '@react-navigation/native';
import { formatYen } from '#common/yen.js';
import { Card, Facts, Group, ListRow, Section } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text, Yen } from '../../components/Text';
import { useRequestFigures } from '../../hooks/useRequests';
import { useText } from '../../hooks/useText';

function Comparison({ title, amounts, note }) {
  const known = amounts.filter(([, amount]) => amount !== null);
  return (
    <Section title={title} testID="request-figures">
      <Card>
        <Facts items={known.map(([label, amount]) => [label, <Yen key={label} bold amount={amount} />])} />
        {Boolean(note) && (
          <Text size="small" color="secondary">
            {note}
          </Text>
        )}
      </Card>
    </Section>
  );
}

function Difference({ approved, billed }) {
  const { t } = useText();
  const difference = billed - approved;
  if (difference === 0) return <Notice tone="green" message={t('requests.billed.same')} />;
  return (
    <Notice
      tone="amber"
      title={t(difference > 0 ? 'requests.billed.more' : 'requests.billed.less', {
        amount: formatYen(Math.abs(difference)),
      })}
      message={t('requests.billed.both', { approved: formatYen(approved), billed: formatYen(billed) })}
      testID="billed-difference"
    />
  );
}

function Billed({ request: { ownerId, propertyId, amount, status }, lines }) {
  const navigation = useNavigation();
  const { t, month } = useText();
  return (
    <Section title={t('requests.billed.title')}>
      <Group>
        {lines.map((line) => (
          <ListRow
            key={`${line.month}:${line.position}`}
            icon="chart-bar"
            title={t('requests.billed.report', { month: month(line.month) })}
            subtitle={line.label}
            trailing={<Yen bold amount={line.amount} />}
            onPress={() => navigation.push('OwnerReports', { ownerId, propertyId, month: line.month })}
            testID="billed-line"
          />
        ))}
      </Group>
      {status === 'approved' && amount !== null && (
        <Difference approved={amount} billed={lines.reduce((total, line) => total + line.amount, 0)} />
      )}
    </Section>
  );
}

/** Before the decision, what to weigh the amount against. After it, what was billed. */
export function RequestFigures({ request }) {
  const { t } = useText();
  const { property, room, billed = [] } = useRequestFigures(request.id).data ?? {};
  if (billed.length > 0) return <Billed request={request} lines={billed} />;
  if (request.status !== 'pending') return null;
  if (room)
    return (
      <Comparison
        title={t('requests.figures.room')}
        amounts={[
          [t('requests.figures.askingRent'), room.askingRent],
          [t('requests.figures.lastRent'), room.lastRent],
        ]}
      />
    );
  if (!property) return null;
  return (
    <Comparison
      title={t('requests.figures.property')}
      amounts={[
        [t('requests.figures.averageNet'), property.averageNet],
        [t('requests.figures.repairs'), property.repairs],
      ]}
      note={t('requests.figures.basis', { count: property.months })}
    />
  );
}
