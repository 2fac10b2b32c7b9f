import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ReportPreview } from '../../features/reports/ReportPreview';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { Totals } from '../parts/Totals';
import { useSpace } from '../parts/useSpace';
import { ConflictNotice } from './ConflictNotice';
import { useStyles } from './Editor.styles';
import { LineList } from './LineList';
import { Quotations, Starters } from './ReadyLines';
import { ReportDetails } from './ReportDetails';
import { runningTotals } from './reportValues';
import { StatusBadge } from './StatusBadge';
import { useReportActions } from './useReportActions';

function Standing({ sheet: { report, retraction }, dirty }) {
  const styles = useStyles();
  const { t, instant } = useText();
  const saved = report && t('board.lastSaved', { name: report.editorName, time: instant(report.updatedAt) });
  return (
    <>
      <Row wrap>
        <StatusBadge status={report?.status ?? 'not_started'} revision={report?.revision} />
        {dirty && <Badge tone="blue" label={t('board.unsaved')} testID="unsaved" />}
        <Text size="small" color="secondary" style={styles.shrink}>
          {dirty ? t('board.unsavedHint') : saved}
        </Text>
      </Row>
      {retraction && !report && (
        <Notice
          tone="amber"
          title={t('board.retractedAt', { time: instant(retraction.retractedAt) })}
          message={retraction.reason}
        />
      )}
    </>
  );
}

/** Leaving loses nothing, but the manager must not think that the draft holds what they typed. */
function useLeavingHint(unsaved) {
  const { t } = useText();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (unsaved) Toast.show({ type: 'info', text1: t('board.leftUnsaved') });
      }),
    [navigation, unsaved, t],
  );
}

/** Edits a draft, or the correction of a published report. `frame` holds the screen's titles and actions. */
export function ReportForm({ sheet, frame, typing }) {
  const styles = useStyles();
  const { t } = useText();
  const navigation = useNavigation();
  const { desk, cramped } = useLayout();
  const { tight } = useSpace();
  const { values, edit, dirty } = typing;
  const { property, rooms, month, report } = sheet;
  const actions = useReportActions(sheet, typing, () =>
    navigation.popTo('Tabs', { screen: 'Reports', params: { month } }),
  );
  const { errors, inputRefOf, running } = actions;
  const [preview, setPreview] = useState(null);
  const [uploading, setUploading] = useState(false);
  const correcting = report?.status === 'published';
  const totals = <Totals totals={runningTotals(values.lines)} testID="editor" />;
  const addLines = (added) => edit(({ lines }) => ({ lines: [...lines, ...added] }));

  const button = (name, variant) => (
    <Button
      grow={!desk}
      variant={variant}
      label={t(`board.${name}`)}
      busy={running === name}
      disabled={Boolean(running) || uploading}
      onPress={actions[name]}
      testID={`report-${name}`}
    />
  );
  const previewButton = (
    <Button
      variant="secondary"
      icon="eye-outline"
      label={t('board.preview')}
      onPress={() => setPreview(actions.check())}
      testID="report-preview"
    />
  );

  useLeavingHint(dirty && !running);

  const controls =
    typing.conflict && !running ? (
      <ConflictNotice {...{ sheet, typing }} />
    ) : (
      <>
        <Notice tone="red" message={actions.failure} testID="report-failure" />
        <Row wrap style={styles.controls}>
          {desk && previewButton}
          {button(correcting ? 'discard' : 'save', 'secondary')}
          {button(correcting ? 'correct' : 'publish', 'primary')}
        </Row>
      </>
    );

  // With large text on a small phone, fixed bars would leave no room for the form.
  return (
    <Screen wide {...frame} toolbar={!tight && totals} footer={!cramped && controls}>
      <Standing {...{ sheet, dirty }} />
      {correcting && (
        <TextField
          label={t('board.reason')}
          hint={t('board.reasonHint')}
          value={values.reason}
          onChange={(reason) => edit(() => ({ reason }))}
          error={errors.reason}
          inputRef={inputRefOf('reason')}
          testID="field-reason"
        />
      )}
      {values.lines.length === 0 && <Starters sheet={sheet} onAdd={addLines} />}
      <LineList {...{ sheet, errors, inputRefOf, edit }} lines={values.lines} onAdd={addLines} />
      <Quotations quotations={sheet.quotations} lines={values.lines} onAdd={addLines} />
      {tight && totals}
      <ReportDetails
        {...{ report, values, errors, inputRefOf, edit, uploading }}
        onUploading={setUploading}
      />
      {!desk && previewButton}
      {cramped && controls}
      {!correcting && (
        <Row wrap>
          {dirty && button('discard', 'dangerOutline')}
          {report && button('remove', 'dangerOutline')}
        </Row>
      )}
      {preview && (
        <Sheet title={t('board.previewTitle')} onClose={() => setPreview(null)} testID="preview">
          <ReportPreview {...preview} {...{ property, rooms, month }} corrects={correcting && report} />
        </Sheet>
      )}
    </Screen>
  );
}
