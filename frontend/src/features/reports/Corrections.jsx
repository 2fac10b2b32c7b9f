import { useState } from 'react';
import { formatYen } from '#common/yen.js';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { roomName } from './scope';
import { useStyles } from './reports.styles';

/** `format` writes a value; one that is null reads "None". */
function Change({ title, hint, before, after, format = formatYen }) {
  const styles = useStyles();
  const { t } = useText();
  const [was, is] = [before, after].map((value) => (value === null ? t('reports.none') : format(value)));
  return (
    <Column gap="xs" testID="report-change">
      <Text size="small" bold color="secondary">
        {title}
      </Text>
      {before !== after && (
        <Row wrap accessible role="group" aria-label={t('reports.changed', { was, is })}>
          <Text color="secondary" style={styles.shrink}>
            {was}
          </Text>
          <Icon name="arrow-right" size={18} />
          <Text bold style={styles.shrink}>
            {is}
          </Text>
        </Row>
      )}
      {Boolean(hint) && <Text size="small">{hint}</Text>}
    </Column>
  );
}

export function Correction({ property, correction: { publishedAt, reason, net, changes, details } }) {
  const { t, day, instantDay } = useText();
  const formats = { note: String, remittanceDate: day };
  return (
    <Card style={useStyles().hero}>
      <Text heading>{t('reports.correctedOn', { day: instantDay(publishedAt) })}</Text>
      <Text>{t('reports.reason', { reason })}</Text>
      {changes.map(({ roomId, category, label, memo, ...amounts }, index) => (
        <Change
          key={index}
          title={[roomName(t, property, roomId), t(`terms.category.${category}`), label]
            .filter(Boolean)
            .join(' / ')}
          hint={memo !== undefined && t('reports.memo', { memo: memo || t('reports.none') })}
          {...amounts}
        />
      ))}
      {details.map(({ field, ...values }) => (
        <Change key={field} title={t(`reports.${field}`)} format={formats[field]} {...values} />
      ))}
      <Change
        title={t('reports.propertyNet')}
        hint={net.before === net.after && t('reports.unchanged')}
        {...net}
      />
    </Card>
  );
}

/** Says why a report was corrected, and opens every correction's changes. */
export function Corrections({ property, corrections, withName }) {
  const { t, instantDay } = useText();
  const [open, setOpen] = useState(false);
  const [{ publishedAt, reason }] = corrections;
  const when = t('reports.correctedOn', { day: instantDay(publishedAt) });
  return (
    <>
      <Notice
        icon="pencil-outline"
        title={withName ? `${property.name}\n${when}` : when}
        message={t('reports.reason', { reason })}
        testID="report-correction"
      >
        <Button
          variant="secondary"
          label={t('reports.showChanges')}
          onPress={() => setOpen(true)}
          testID="show-changes"
        />
      </Notice>
      {open && (
        <Sheet title={t('reports.changes')} onClose={() => setOpen(false)} testID="changes">
          <Text bold>{property.name}</Text>
          {corrections.map((correction, index) => (
            <Correction key={index} property={property} correction={correction} />
          ))}
        </Sheet>
      )}
    </>
  );
}
