import { titleOf } from '#common/filing.js';
import { Button, IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DateField } from '../../components/fields/DateField';
import { TextField, YenField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ExportButtons } from '../../features/viewer/ExportButtons';
import { showError } from '../../hooks/useAction';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useText } from '../../hooks/useText';
import { uploadMedia } from '../../services/media';
import { PANEL_WIDTH, SideBySide } from '../parts/SideBySide';
import { useStyles } from './Editor.styles';

function PdfField({ report, pdf, title, uploading, onUploading, onChange }) {
  const styles = useStyles();
  const { t } = useText();
  const { pickDocuments } = useFilePicker();

  async function attach() {
    const [file] = await pickDocuments();
    if (!file) return;
    onUploading(true);
    await uploadMedia(file).then(({ id }) => onChange({ mediaId: id, title: titleOf(file.name) }), showError);
    onUploading(false);
  }

  if (!pdf)
    return (
      <Card>
        <Text color="secondary">
          {t(report?.status === 'published' ? 'board.newPdfHint' : 'board.pdfHint')}
        </Text>
        <Button
          variant="secondary"
          icon="paperclip"
          label={t('board.attachPdf')}
          busy={uploading}
          onPress={attach}
          testID="attach-pdf"
        />
      </Card>
    );
  return (
    <Card>
      <Row align="flex-end">
        <TextField {...title} style={styles.fill} />
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          label={t('board.removePdf')}
          onPress={() => onChange(null)}
          testID="remove-pdf"
        />
      </Row>
      <Notice message={t('board.pdfPrivate')} icon="eye-off-outline" />
      {report?.pdf?.mediaId === pdf.mediaId && (
        <>
          <Text size="small" bold color="secondary">
            {t('board.pdfFile', { name: report.pdf.fileName })}
          </Text>
          <ExportButtons
            path={`/reports/${report.id}/draft-pdf`}
            name={report.pdf.fileName}
            testID="draft-pdf"
          />
        </>
      )}
    </Card>
  );
}

/** All of a report but its lines. */
export function ReportDetails({ values, errors, inputRefOf, edit, ...attaching }) {
  const { t } = useText();
  const setter = (name) => (value) => edit(() => ({ [name]: value }));
  const field = (name) => ({
    optional: true,
    label: t(`board.${name}`),
    value: values[name],
    onChange: setter(name),
    error: errors[name],
    inputRef: inputRefOf(name),
    testID: `field-${name}`,
  });
  const title = {
    label: t('board.pdfTitle'),
    value: values.pdf?.title,
    onChange: (text) => edit(({ pdf }) => ({ pdf: { ...pdf, title: text } })),
    error: errors['pdf.title'],
    inputRef: inputRefOf('pdf.title'),
    testID: 'field-pdf-title',
  };
  return (
    <SideBySide width={PANEL_WIDTH}>
      <Section title={t('board.details')}>
        <Card>
          <SideBySide>
            <YenField signed {...field('remittedAmount')} />
            <DateField {...field('remittanceDate')} />
          </SideBySide>
          <TextField multiline {...field('note')} />
        </Card>
      </Section>
      <Section title={t('board.pdf')}>
        <PdfField {...attaching} pdf={values.pdf} title={title} onChange={setter('pdf')} />
      </Section>
    </SideBySide>
  );
}
