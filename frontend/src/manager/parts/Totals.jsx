// Income, expense and net, in each of the forms that a manager meets them.
import { FIGURES } from '#common/reportTotals.js';
import { formatYen } from '#common/yen.js';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useStyles';
import { useText } from '../../hooks/useText';
import { radius, space } from '../../styles/theme';

const useStyles = themedStyles(({ tones }) => ({
  total: {
    flexGrow: 1,
    gap: 0,
    borderRadius: radius.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  income: { backgroundColor: tones.green.fill },
  expense: { backgroundColor: tones.amber.fill },
  net: { backgroundColor: tones.blue.fill },
}));

/** For Facts and confirm dialogs. */
export const totalFacts = (t, totals) =>
  FIGURES.map((total) => [t(`terms.${total}`), formatYen(totals[total])]);

/** For a Table. A row whose `totalsOf` gives nothing has them empty. */
export const totalColumns = (t, totalsOf) =>
  FIGURES.map((total) => ({
    title: t(`terms.${total}`),
    width: 150,
    minor: total !== 'net',
    align: 'right',
    render: (item) => totalsOf(item) && <Yen amount={totalsOf(item)[total]} bold={total === 'net'} />,
  }));

export function Totals({ totals, testID }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  return (
    <Row wrap align="stretch">
      {FIGURES.map((total) => (
        <Column key={total} style={[styles.total, styles[total]]}>
          <Text size="small" color="secondary">
            {t(`terms.${total}`)}
          </Text>
          <Yen
            bold
            color="text"
            size={desk ? 'title' : 'body'}
            amount={totals[total]}
            testID={`${testID}-${total}`}
          />
        </Column>
      ))}
    </Row>
  );
}
