// Lines that need no typing.
import { formatYen } from '#common/yen.js';
import { Button } from '../../components/Button';
import { Group, ListRow, Section } from '../../components/Card';
import { useText } from '../../hooks/useText';
import { billingLine, newLine } from './reportValues';

/** Ways to fill a report that has no lines yet. */
export function Starters({ sheet: { previous, contractLines, retraction }, onAdd }) {
  const { t, month } = useText();
  const starters = [
    { name: 'previous', icon: 'content-copy', lines: previous?.lines },
    { name: 'contracts', icon: 'file-sign', lines: contractLines },
    { name: 'retracted', icon: 'history', lines: retraction?.lines },
  ].filter(({ lines }) => lines?.length > 0);
  if (starters.length === 0) return null;
  return (
    <Group>
      {starters.map(({ name, icon, lines }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`board.start.${name}`, { month: previous && month(previous.month) })}
          subtitle={t(`board.startHint.${name}`, { lines: t('board.lineCount', { count: lines.length }) })}
          onPress={() => onAdd(lines.map(newLine))}
          testID={`start-${name}`}
        />
      ))}
    </Group>
  );
}

export function Quotations({ quotations, lines, onAdd }) {
  const { t, instantDay } = useText();
  const unbilled = quotations.filter(({ id }) => !lines.some(({ requestId }) => requestId === id));
  if (unbilled.length === 0) return null;
  return (
    <Section title={t('board.unbilled')}>
      <Group>
        {unbilled.map((quotation) => (
          <ListRow
            key={quotation.id}
            icon="wrench-outline"
            tone="amber"
            title={quotation.title}
            subtitle={[
              quotation.amount !== null && formatYen(quotation.amount),
              t('board.approvedOn', { day: instantDay(quotation.decidedAt) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <Button
                variant="secondary"
                label={t('board.bill')}
                aria-label={`${t('board.bill')}: ${quotation.title}`}
                onPress={() => onAdd([{ ...billingLine(quotation), touched: true }])}
                testID="bill-quotation"
              />
            }
            testID="quotation"
          />
        ))}
      </Group>
    </Section>
  );
}
