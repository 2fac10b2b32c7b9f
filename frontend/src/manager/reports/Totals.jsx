import { FIGURES } from '#common/reportTotals.js';
import { formatYen } from '#common/yen.js';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Editor.styles';

/** For a confirm dialog. */
export const totalFacts = (t, totals) =>
  FIGURES.map((total) => [t(`terms.${total}`), formatYen(totals[total])]);

export function Totals({ totals }) {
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
            testID={`editor-${total}`}
          />
        </Column>
      ))}
    </Row>
  );
}
