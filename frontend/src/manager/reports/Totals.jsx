import { formatYen } from '#common/yen.js';
import { Column, Row } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Editor.styles';

export const TOTALS = ['income', 'expense', 'net'];

/** For a confirm dialog. */
export const totalFacts = (t, totals) =>
  TOTALS.map((total) => [t(`terms.${total}`), formatYen(totals[total])]);

export function Totals({ totals }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  return (
    <Row wrap align="stretch">
      {TOTALS.map((total) => (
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
