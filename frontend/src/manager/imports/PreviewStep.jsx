import { useState } from 'react';
import { groupDigits } from '#common/yen.js';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/fields/Segmented';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useConfirm } from '../../contexts/DialogContext';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { commitImport } from '../../services/imports';
import { useDraftModes } from './draftModes';
import { useStyles } from './Import.styles';
import { QuestionList } from './QuestionList';
import { ReportList } from './ReportList';
import { SetAsideList } from './SetAsideList';
import { useAnswers } from './useAnswers';

const sectionsOf = ({ problemCount, reports, setAsideCount, answered }) =>
  Object.entries({
    problems: problemCount,
    reports: reports.length,
    setAside: setAsideCount,
    answered: answered.length,
  }).filter(([section, count]) => count > 0 || section === 'reports');

export function PreviewStep({ month, preview, onPreview, onSaved, onAnother }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  const confirm = useConfirm();
  const answers = useAnswers(preview, month, onPreview);
  useDiscardGuard(answers.typed);

  // A new preview starts on its first section.
  const sections = sectionsOf(preview);
  const [chosen, setChosen] = useState({});
  const section = chosen.id === preview.id ? chosen.section : sections[0][0];
  const show = (next) => setChosen({ id: preview.id, section: next });
  const drafts = useDraftModes();
  const reportsIn = (mode) => preview.reports.filter((report) => drafts.modeOf(report) === mode);

  const saving = useAction(
    () =>
      commitImport(
        preview.id,
        reportsIn('add').map(({ position }) => position),
      ),
    {
      refresh: ['reports'],
      onSuccess: onSaved,
    },
  );

  async function save() {
    const count = reportsIn('replace').reduce((sum, { draft }) => sum + draft.removedCount, 0);
    const question = {
      title: t('imports.replaceTitle'),
      message: t('imports.replaceHint', { count }),
      confirmLabel: t('imports.modes.replace'),
      danger: true,
    };
    if (count === 0 || (await confirm(question))) saving.mutate();
  }

  const action =
    preview.problemCount > 0 || answers.count > 0
      ? {
          icon: 'refresh',
          label: answers.count > 0 ? t('imports.apply', { count: answers.count }) : t('imports.checkAgain'),
          busy: answers.busy,
          onPress: answers.send,
          testID: 'import-apply',
        }
      : {
          icon: 'content-save-outline',
          label: t('imports.save', { count: preview.reports.length }),
          busy: saving.isPending,
          disabled: preview.reports.length === 0,
          onPress: save,
          testID: 'import-save',
        };

  const tabs = (
    <Segmented
      bare
      label={t('imports.preview')}
      options={sections.map(([value, count]) => ({
        value,
        label: t(`imports.sections.${value}`, { number: groupDigits(count) }),
      }))}
      value={section}
      onChange={show}
      style={styles.choices}
      testID="import-section"
    />
  );

  return (
    <Screen
      wide
      scroll={false}
      title={t('imports.preview')}
      subtitle={preview.fileName}
      actions={[
        {
          icon: 'folder-open-outline',
          label: t('imports.another'),
          onPress: onAnother,
          testID: 'import-another',
        },
      ]}
      footer={
        <Row>
          <Button {...action} style={desk ? [styles.deskButton, styles.pushedRight] : styles.fill} />
        </Row>
      }
    >
      {section === 'reports' && <ReportList {...{ preview, drafts, tabs }} />}
      {section === 'setAside' && <SetAsideList {...{ preview, tabs }} />}
      {['problems', 'answered'].includes(section) && (
        <QuestionList
          key={preview.id + section}
          open={section === 'problems'}
          {...{ preview, answers, month, tabs }}
        />
      )}
    </Screen>
  );
}
