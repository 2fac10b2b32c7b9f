import { useNavigation } from '@react-navigation/native';
import { billedUpTo } from '#common/reportScope.js';
import { formatYen } from '#common/yen.js';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { CategoryTable } from './CategoryTable';
import { AmountRow, TextLink } from './Rows';
import { roomName } from './scope';

/** What the owner approved, beside all that has been billed for it so far. */
function Approval({ request, billed }) {
  const navigation = useNavigation();
  const { t } = useText();
  const { id, title, amount } = request;
  return (
    <>
      {amount !== null && (
        <Row wrap testID="line-approval">
          <Text size="small" color="secondary" style={{ flexShrink: 1 }}>
            {t('reports.approved', { approved: formatYen(amount), billed: formatYen(billed) })}
          </Text>
          {billed > amount && (
            <Badge tone="red" label={t('reports.over', { amount: formatYen(billed - amount) })} />
          )}
        </Row>
      )}
      <TextLink
        icon="clipboard-check-outline"
        label={t('reports.openRequest', { title })}
        onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
        testID="line-request"
      />
    </>
  );
}

/**
 * A month by category, opening to its lines. `parts` are `{property, report}`, in the order to list them. With a
 * `ledger`, a line that bills a request shows its approval.
 */
export function LineTable({ parts, ledger, withNames, ...table }) {
  const { t } = useText();
  const linesIn = ({ category }) =>
    parts.flatMap(({ property, report }) =>
      report.lines.filter((line) => line.category === category).map((line) => ({ line, property, report })),
    );

  function renderLine({ line, property, report }, index) {
    const room = roomName(t, property, line.roomId);
    const request = ledger?.requests.get(line.requestId);
    return (
      <AmountRow
        key={index}
        title={withNames ? `${property.name} ${room}` : room}
        hint={[line.label, line.memo].filter(Boolean).join('\n')}
        amount={line.amount}
        testID="report-line"
      >
        {request && <Approval request={request} billed={billedUpTo(request, report.month)} />}
      </AmountRow>
    );
  }

  return <CategoryTable detailsOf={linesIn} renderDetail={renderLine} {...table} />;
}
