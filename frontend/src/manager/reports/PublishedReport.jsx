import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { withReason } from '#common/schemas/reports.js';
import { Button } from '../../components/Button';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DocumentCard } from '../../features/documents/DocumentCard';
import { ReportPreview } from '../../features/reports/ReportPreview';
import { useRefresh } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { retractReport } from '../../services/board';
import { useStyles } from './Editor.styles';
import { StatusBadge } from './StatusBadge';

function RetractSheet({ report, name, onClose }) {
  const { t, month } = useText();
  const refresh = useRefresh();
  const form = useSchemaForm(withReason, { reason: '' });
  const retract = ({ reason }) => retractReport(report, reason).finally(() => refresh('reports'));
  return (
    <FormSheet
      title={t('board.retractTitle')}
      submitLabel={t('board.retract')}
      danger
      onSave={retract}
      {...{ form, onClose }}
    >
      <Notice tone="amber" title={`${name} · ${month(report.month)}`} message={t('board.retractHint')} />
      <Field form={form} name="reason" as={TextField} multiline label={t('board.retractReason')} />
    </FormSheet>
  );
}

export function PublishedReport({ sheet: { property, rooms, month, report }, frame, onCorrect }) {
  const styles = useStyles();
  const { t, instant } = useText();
  const navigation = useNavigation();
  const [retracting, setRetracting] = useState(null);
  const footer = (
    <Row wrap>
      <Button
        grow
        variant="dangerOutline"
        label={t('board.retract')}
        onPress={() => setRetracting(report)}
        testID="report-retract"
      />
      <Button grow label={t('board.startCorrection')} onPress={onCorrect} testID="start-correction" />
    </Row>
  );
  return (
    <Screen {...frame} footer={footer}>
      <Row wrap>
        <StatusBadge {...report} />
        <Text size="small" color="secondary" style={styles.shrink}>
          {t('board.publishedBy', { name: report.editorName, time: instant(report.publishedAt) })}
        </Text>
      </Row>
      {report.correctionReason && <Notice title={t('board.reason')} message={report.correctionReason} />}
      <ReportPreview {...report} {...{ property, rooms, month }} />
      {report.pdfDocumentId && <DocumentCard documentId={report.pdfDocumentId} />}
      {report.statementDue && <Notice icon="clock-outline" message={t('board.statementDue')} />}
      <Button
        variant="secondary"
        icon="chart-bar"
        label={t('board.openOwnerView')}
        onPress={() =>
          navigation.navigate('OwnerReports', { ownerId: property.ownerId, propertyId: property.id, month })
        }
        testID="open-owner-view"
      />
      {retracting && (
        <RetractSheet report={retracting} name={property.name} onClose={() => setRetracting(null)} />
      )}
    </Screen>
  );
}
