import { Facts, Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text, Yen } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { useStyles } from './reports.styles';
import { PagedRows } from './Rows';

const hasAmount = ({ remittedAmount }) => typeof remittedAmount === 'number';

/** The remittance and note of each `{property, report}` that has one. */
export function CompanyNotes({ parts, withNames }) {
  const styles = useStyles();
  const { t, day } = useText();
  const noted = parts.filter(({ report }) => report.note || report.remittanceDate || hasAmount(report));
  if (noted.length === 0) return null;
  const renderNotes = ({ property, report }) => (
    <Column key={property.id} gap="sm" style={styles.padded} testID="report-notes">
      {withNames && <Text bold>{property.name}</Text>}
      <Facts
        items={[
          hasAmount(report) && [
            t('reports.remittedAmount'),
            <Yen key="sum" amount={report.remittedAmount} bold />,
          ],
          report.remittanceDate && [t('reports.remittanceDate'), day(report.remittanceDate)],
        ]}
      />
      {Boolean(report.note) && <Text>{report.note}</Text>}
    </Column>
  );
  return (
    <Section title={t('reports.fromCompany')}>
      <PagedRows items={noted} renderItem={renderNotes} />
    </Section>
  );
}
