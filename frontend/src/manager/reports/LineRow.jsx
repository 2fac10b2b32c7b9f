import { memo } from 'react';
import { View } from 'react-native';
import { CATEGORIES } from '#common/enums.js';
import { directionOf } from '#common/reportTotals.js';
import { formatYen, parseYen } from '#common/yen.js';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { SelectField } from '../../components/fields/SelectField';
import { TextField, YenField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { roomOptions } from '../parts/PropertyFields';
import { useSpace } from '../parts/useSpace';
import { useStyles } from './Editor.styles';

const FIELDS = ['category', 'roomId', 'amount', 'label', 'memo'];
const TONES = { income: 'green', expense: 'amber' };

export function LineHeadings() {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Row aria-hidden style={[styles.line, styles.headings]}>
      <View style={styles.direction} />
      {FIELDS.map((name) => (
        <Text key={name} size="small" bold color="secondary" style={styles[name]}>
          {t(`board.line.${name}`)}
        </Text>
      ))}
    </Row>
  );
}

function Direction({ category }) {
  const direction = directionOf(category);
  return <Badge tone={TONES[direction]} label={useText().t(`terms.${direction}`)} />;
}

function LineFields({ line, index, rooms, errors, inputRefOf, open, onChange, onNext }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  const { roomy } = useSpace();
  const field = (name) => ({
    bare: roomy,
    label: t(`board.line.${name}`),
    value: line[name],
    onChange: (value) => onChange(line.key, { [name]: value }),
    error: errors?.[name],
    inputRef: inputRefOf(`lines.${index}.${name}`),
    style: styles[name],
    testID: `line-${index}-${name}`,
  });
  const atDesk = desk && {
    autoFocus: open && line.amount === '',
    onSubmitEditing: () => onNext?.(directionOf(line.category)),
  };
  const places = rooms.filter(({ id, archivedAt }) => !archivedAt || id === line.roomId);
  return (
    <>
      <SelectField
        {...field('category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`terms.category.${value}`) }))}
      />
      <SelectField {...field('roomId')} options={roomOptions(t, places)} />
      <YenField signed {...field('amount')} {...atDesk} />
      <TextField optional {...field('label')} />
      <TextField optional {...field('memo')} />
    </>
  );
}

/** The approval that a line bills, and by how much the two differ. */
function Approval({ quotation, amount, error }) {
  const { t } = useText();
  const approved = quotation?.amount ?? null;
  const difference = approved !== null && amount !== null && amount - approved;
  const label = difference
    ? t('board.differs', { approved: formatYen(approved), difference: formatYen(difference) })
    : t('board.billsApproval');
  return (
    <Row>
      <Badge
        icon="check-decagram-outline"
        tone={error || difference ? 'amber' : 'green'}
        label={error ?? label}
      />
    </Row>
  );
}

/** A table row of inputs, or with less room a summary that opens to them. At a desk, Enter in the last amount starts the next line. */
export const LineRow = memo(function LineRow({ quotation, onOpen, onRemove, ...fields }) {
  const styles = useStyles();
  const { t } = useText();
  const { roomy } = useSpace();
  const { line, index, rooms, errors, open } = fields;
  const amount = parseYen(line.amount);
  const title = line.label || t(`terms.category.${line.category}`);
  const place = rooms.find(({ id }) => id === line.roomId)?.label ?? t('terms.wholeBuilding');
  const approval = line.requestId && <Approval {...{ quotation, amount }} error={errors?.requestId} />;
  const removal = {
    icon: 'trash-can-outline',
    label: t('board.removeLine'),
    onPress: () =>
      onRemove(line, [title, place, amount !== null && formatYen(amount)].filter(Boolean).join(' · ')),
    testID: `line-${index}-remove`,
  };

  if (roomy)
    return (
      <Column
        gap="xs"
        role="group"
        aria-label={`${title} ${place}`}
        style={styles.line}
        testID={`line-${index}`}
      >
        <Row align="flex-start">
          <Row style={[styles.direction, styles.fieldHigh]}>
            <Direction category={line.category} />
          </Row>
          <LineFields {...fields} />
          <IconButton color="secondary" {...removal} />
        </Row>
        {approval}
      </Column>
    );

  return (
    <View>
      <Touchable
        aria-expanded={open}
        style={[styles.line, styles.summary]}
        onPress={() => onOpen(open ? null : line.key)}
        testID={`line-${index}`}
      >
        <Column grow gap="xs">
          <Row spread wrap>
            <Text bold style={styles.shrink}>
              {title}
            </Text>
            {amount === null ? (
              <Text color="secondary" style={styles.pushedRight}>
                {t('board.noAmount')}
              </Text>
            ) : (
              <Yen bold amount={amount} style={styles.pushedRight} />
            )}
          </Row>
          <Row wrap>
            <Direction category={line.category} />
            <Text size="small" color="secondary" style={styles.shrink}>
              {[place, line.memo].filter(Boolean).join(' · ')}
            </Text>
          </Row>
          {approval}
        </Column>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {open && (
        <Row wrap align="flex-start" style={styles.openLine}>
          <LineFields {...fields} />
          <Button variant="plain" style={styles.removal} {...removal} />
        </Row>
      )}
    </View>
  );
});
