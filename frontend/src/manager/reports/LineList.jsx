import { useCallback, useMemo, useState } from 'react';
import { groupBy, indexBy } from '#common/collections.js';
import { DIRECTIONS } from '#common/reportTotals.js';
import { isBlank } from '#common/text.js';
import { Button } from '../../components/Button';
import { Group, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useSpace } from '../parts/useSpace';
import { LineHeadings, LineRow } from './LineRow';
import { followingLine } from './reportValues';

/** A long report is shown in parts, as a page of a thousand inputs is slow. A `touched` line is always shown. */
const LINES_AT_ONCE = 50;

/** From `{'lines.2.amount': message}` to a Map from 2 to `{amount: message}`. */
function errorsByLine(errors) {
  const faults = Object.entries(errors)
    .map(([path, message]) => [...path.split('.'), message])
    .filter((parts) => parts.length === 4);
  return new Map(
    [...groupBy(faults, ([, index]) => Number(index))].map(([index, group]) => [
      index,
      Object.fromEntries(group.map((parts) => parts.slice(2))),
    ]),
  );
}

export function LineList({ sheet: { rooms, quotations }, lines, errors, inputRefOf, edit, onAdd }) {
  const { t } = useText();
  const { desk } = useLayout();
  const { roomy } = useSpace();
  const confirm = useConfirm();
  const [openKey, setOpenKey] = useState(null);
  const [limit, setLimit] = useState(LINES_AT_ONCE);
  const quotationsById = useMemo(() => indexBy(quotations), [quotations]);
  const faults = errorsByLine(errors);
  const shown = [...lines.entries()].filter(
    ([index, line]) => index < limit || line.touched || faults.has(index),
  );

  const change = useCallback(
    (key, fields) => {
      // A line that its error opened must stay open once the typing has mended it.
      setOpenKey(key);
      const changed = (line) => (line.key === key ? { ...line, ...fields, touched: true } : line);
      edit((values) => ({ lines: values.lines.map(changed) }));
    },
    [edit],
  );

  const remove = useCallback(
    async ({ key, amount, label, memo }, description) => {
      const question = {
        title: t('board.removeLineTitle'),
        message: description,
        confirmLabel: t('app.delete'),
      };
      if (isBlank([amount, label, memo].join('')) || (await confirm({ ...question, danger: true })))
        edit((values) => ({ lines: values.lines.filter((line) => line.key !== key) }));
    },
    [edit, confirm, t],
  );

  function add(direction) {
    const line = { ...followingLine(lines, rooms, direction), touched: true };
    onAdd([line]);
    setOpenKey(line.key);
  }

  return (
    <Section
      title={t('board.lines')}
      action={<Text color="secondary">{t('board.lineCount', { count: lines.length })}</Text>}
    >
      {lines.length === 0 ? (
        <Text color="secondary">{t('board.noLines')}</Text>
      ) : (
        <Group>
          {roomy && <LineHeadings />}
          {shown.map(([index, line]) => (
            <LineRow
              key={line.key}
              {...{ line, index, rooms, inputRefOf }}
              quotation={quotationsById.get(line.requestId)}
              errors={faults.get(index)}
              open={line.key === openKey || faults.has(index)}
              onOpen={setOpenKey}
              onChange={change}
              onRemove={remove}
              onNext={index === lines.length - 1 ? add : undefined}
            />
          ))}
        </Group>
      )}
      {shown.length < lines.length && (
        <Button
          variant="plain"
          label={t('board.moreLines', { number: lines.length - shown.length })}
          onPress={() => setLimit(limit + LINES_AT_ONCE)}
          testID="more-lines"
        />
      )}
      <Row wrap>
        {DIRECTIONS.map((direction) => (
          <Button
            key={direction}
            grow={!desk}
            variant="secondary"
            icon="plus"
            label={t(`board.add.${direction}`)}
            onPress={() => add(direction)}
            testID={`add-${direction}`}
          />
        ))}
      </Row>
    </Section>
  );
}
