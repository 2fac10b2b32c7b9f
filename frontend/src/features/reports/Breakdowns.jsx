import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { splitByRoom } from '#common/reportScope.js';
import { isPartial } from '#common/reportCoverage.js';
import { describePartial } from '#common/reportWording.js';
import { Badge } from '../../components/Badge';
import { Group, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { useText } from '../../hooks/useText';
import { useStyles } from './reports.styles';
import { PagedRows, TextLink, TotalsRow } from './Rows';

export function CorrectedBadge() {
  const { t } = useText();
  return <Badge tone="blue" icon="pencil-outline" label={t('reports.corrected')} testID="report-corrected" />;
}

/** `parts` are `{property, report?}`. */
export function PropertyBreakdown({ parts, onChoose }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const renderPart = ({ property, report }) => (
    <View key={property.id}>
      <TotalsRow
        title={property.name}
        totals={report?.totals}
        onPress={() => onChoose({ propertyId: property.id })}
        testID="property-row"
      >
        {report?.corrections.length > 0 && (
          <Row>
            <CorrectedBadge />
          </Row>
        )}
      </TotalsRow>
      {report?.pdfDocumentId && (
        <View style={styles.underRow}>
          <TextLink
            icon="file-pdf-box"
            label={t('reports.openPdf')}
            aria-label={`${property.name}: ${t('reports.openPdf')}`}
            onPress={() => navigation.navigate('DocumentViewer', { documentId: report.pdfDocumentId })}
            testID="report-pdf"
          />
        </View>
      )}
    </View>
  );
  return (
    <Section title={t('reports.byProperty')}>
      <PagedRows items={parts} renderItem={renderPart} />
    </Section>
  );
}

export function RoomBreakdown({ property, lines, onChoose }) {
  const { t } = useText();
  const parts = splitByRoom(property.rooms, lines);
  const renderRoom = ({ room, totals }) => (
    <TotalsRow
      key={room.id}
      title={room.label}
      totals={totals}
      onPress={onChoose && (() => onChoose({ propertyId: property.id, roomId: room.id }))}
      testID="room-row"
    />
  );
  return (
    parts.length > 1 && (
      <Section title={t('reports.byRoom')}>
        <PagedRows items={parts.slice(0, -1)} renderItem={renderRoom} />
        <Group>
          <TotalsRow
            title={t('terms.wholeBuilding')}
            hint={t('reports.wholeBuildingHint')}
            totals={parts.at(-1).totals}
            testID="whole-building"
          />
        </Group>
      </Section>
    )
  );
}

export function MonthBreakdown({ months, onChoose }) {
  const { t, month: monthName } = useText();
  return (
    <Group>
      {months.map((each) => (
        <TotalsRow
          key={each.month}
          title={monthName(each.month)}
          totals={each.totals}
          onPress={() => onChoose(each.month)}
          testID={`month-row-${each.month}`}
        >
          {isPartial(each) && (
            <Row>
              <Badge tone="amber" icon="circle-half-full" label={describePartial(t, each)} />
            </Row>
          )}
        </TotalsRow>
      ))}
    </Group>
  );
}
