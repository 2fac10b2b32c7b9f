import { View } from 'react-native';
import { FIGURES } from '#common/reportTotals.js';
import { Group } from '../../components/Card';
import { Checkbox } from '../../components/fields/Toggle';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Board.styles';
import { StatusBadge } from './StatusBadge';

export function BoardHeadings() {
  const styles = useStyles();
  const { t } = useText();
  const heading = (key, style, align) => (
    <Text key={key} size="small" bold color="secondary" {...{ style, align }}>
      {t(key)}
    </Text>
  );
  return (
    <Row gap="md" style={styles.headings}>
      {heading('board.property', styles.name)}
      {heading('board.owner', styles.owner)}
      {heading('board.filter', styles.status)}
      {FIGURES.map((total) => heading(`terms.${total}`, styles.figure, 'right'))}
    </Row>
  );
}

function DeskCells({ name, code, ownerName, status, report }) {
  const styles = useStyles();
  return (
    <>
      <Text bold style={styles.name}>
        {name}
        {code && <Text size="small" color="secondary">{`  ${code}`}</Text>}
      </Text>
      <Text color="secondary" style={styles.owner}>
        {ownerName}
      </Text>
      <Row style={styles.status}>
        <StatusBadge status={status} revision={report?.revision} />
      </Row>
      {FIGURES.map((total) => (
        <View key={total} style={styles.figure}>
          {report && <Yen amount={report[total]} bold={total === 'net'} />}
        </View>
      ))}
    </>
  );
}

const PhoneCells = ({ name, code, ownerName, status, report }) => (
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
);

/** One property's month. A draft can be ticked for publishing. */
export function BoardRow({ item, selection, onPress }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk, cramped } = useLayout();
  const Cells = desk ? DeskCells : PhoneCells;
  const tickable = item.status === 'draft';
  return (
    <Group testID="board-row">
      <Row style={[styles.row, !tickable && !desk && styles.untickable]}>
        {tickable ? (
          <Checkbox
            bare
            label={t('board.select', { name: item.name })}
            value={selection.has(item.report.id)}
            onChange={(ticked) => selection.set([item.report], ticked)}
            style={styles.tick}
            testID="board-tick"
          />
        ) : (
          desk && <View style={styles.tick} />
        )}
        <Touchable style={styles.opener} onPress={onPress} testID={`board-${item.id}`}>
          <Cells {...item} />
          {!cramped && <Icon name="chevron-right" color="muted" />}
        </Touchable>
      </Row>
    </Group>
  );
}
