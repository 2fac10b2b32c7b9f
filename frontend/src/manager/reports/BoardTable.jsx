import { Group } from '../../components/Card';
import { Checkbox } from '../../components/fields/Toggle';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { NameAndCode, Table } from '../parts/Table';
import { totalColumns } from '../parts/Totals';
import { useStyles } from './Board.styles';
import { StatusBadge } from './StatusBadge';

function BoardCard({ item: { name, code, ownerName, status, report }, tick, ...opener }) {
  const styles = useStyles();
  const { cramped } = useLayout();
  return (
    <Group testID="board-row">
      <Row style={[styles.row, !tick && styles.untickable]}>
        {tick}
        <Touchable style={styles.opener} {...opener}>
          <Column grow gap="xs">
            <Text bold>{name}</Text>
            <Text size="small" color="secondary">
              {[ownerName, code].filter(Boolean).join(' · ')}
            </Text>
            <Row spread wrap>
              <StatusBadge status={status} revision={report?.revision} />
              {report && <Yen bold amount={report.net} />}
            </Row>
          </Column>
          {!cramped && <Icon name="chevron-right" color="muted" />}
        </Touchable>
      </Row>
    </Group>
  );
}

const statusCell = ({ status, report }) => (
  <Row>
    <StatusBadge status={status} revision={report?.revision} />
  </Row>
);

/** Each property's month. A draft can be ticked for publishing. */
export function BoardTable({ selection, onOpen, ...list }) {
  const styles = useStyles();
  const { t } = useText();
  const opener = ({ id }) => ({ onPress: () => onOpen(id), testID: `board-${id}` });
  const renderTick = ({ name, status, report }) =>
    status === 'draft' && (
      <Checkbox
        bare
        label={t('board.select', { name })}
        value={selection.has(report.id)}
        onChange={(ticked) => selection.set([report], ticked)}
        style={styles.tick}
        testID="board-tick"
      />
    );
  return (
    <Table
      {...list}
      {...{ opener, renderTick }}
      extraData={selection}
      rowTestID="board-row"
      columns={[
        { title: t('board.property'), share: 4, render: (item) => <NameAndCode {...item} /> },
        { title: t('board.owner'), share: 3, text: ({ ownerName }) => ownerName },
        { title: t('board.filter'), width: 100, render: statusCell },
        ...totalColumns(t, ({ report }) => report),
      ]}
      renderCard={(item) => <BoardCard item={item} tick={renderTick(item)} {...opener(item)} />}
    />
  );
}
