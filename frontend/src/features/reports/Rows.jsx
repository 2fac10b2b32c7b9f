import { useState } from 'react';
import { View } from 'react-native';
import { DIRECTIONS } from '#common/reportTotals.js';
import { formatYen } from '#common/yen.js';
import { Button } from '../../components/Button';
import { Group } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './reports.styles';

const PAGE = 20;

/** A name and its amount, which drops to its own line when both do not fit. A null amount reads "No report". */
export function AmountRow({ title, hint, amount, bold, tone, icon, onPress, style, children, ...props }) {
  const styles = useStyles();
  const { t } = useText();
  const { cramped } = useLayout();
  const Box = onPress ? Touchable : View;
  const trailing = icon ?? (onPress && 'chevron-right');
  return (
    <Box onPress={onPress} style={[styles.row, style]} {...props}>
      <Column grow gap="xs">
        <Row wrap gap="xs" style={styles.figures}>
          <Text bold={bold} tone={tone} style={styles.name}>
            {title}
          </Text>
          {amount === null ? (
            <Text color="secondary" style={styles.end}>
              {t('terms.noReport')}
            </Text>
          ) : (
            <Yen amount={amount} bold={bold} tone={amount < 0 && tone ? 'red' : tone} style={styles.end} />
          )}
        </Row>
        {Boolean(hint) && (
          <Text size="small" color="secondary">
            {hint}
          </Text>
        )}
        {children}
      </Column>
      {(trailing || !cramped) && (
        <View style={styles.trailing}>{trailing && <Icon name={trailing} color="muted" />}</View>
      )}
    </Box>
  );
}

/** A net, over the income and expense that make it. */
export function TotalsRow({ totals, children, ...props }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <AmountRow bold amount={totals?.net ?? null} {...props}>
      {totals && (
        <Row wrap gap="xs" style={styles.figures}>
          {DIRECTIONS.map((side) => (
            <Text key={side} size="small" color="secondary" style={styles.shrink}>
              {t(`terms.${side}`)} {formatYen(totals[side])}
            </Text>
          ))}
        </Row>
      )}
      {children}
    </AmountRow>
  );
}

/** Rows in a Group, a page at a time, so that 1,000 rooms switch as fast as ten. */
export function PagedRows({ items, renderItem, ...props }) {
  const { t } = useText();
  const [shown, setShown] = useState(PAGE);
  return (
    <Group {...props}>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          variant="plain"
          label={t('reports.showMore', { number: items.length - shown })}
          onPress={() => setShown(shown * 3)}
          testID="show-more"
        />
      )}
    </Group>
  );
}

export function TextLink({ icon, label, ...props }) {
  const styles = useStyles();
  return (
    <Touchable role="link" style={styles.link} {...props}>
      <Icon name={icon} color="brandText" size={20} />
      <Text size="small" bold color="brandText" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}
