import { useState } from 'react';
import { formatYen } from '#common/yen.js';
import { Button } from '../../components/Button';
import { Card, Facts, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ReportPreview } from '../../features/reports/ReportPreview';
import { useText } from '../../hooks/useText';
import { runningTotals } from './reportValues';

/** Takes the place of the editor's buttons when the report changed under the typing, until one of the two is chosen. */
export function ConflictNotice({ sheet: { property, rooms, month, report }, typing }) {
  const { t } = useText();
  const [comparing, setComparing] = useState(false);
  const button = (name, variant, onPress) => (
    <Button grow label={t(`board.conflict.${name}`)} {...{ variant, onPress }} testID={`conflict-${name}`} />
  );
  const nets = [
    [t('board.conflict.theirNet'), report && formatYen(report.net)],
    [t('board.conflict.myNet'), formatYen(runningTotals(typing.values.lines).net)],
  ];
  return (
    <>
      <Notice
        tone="amber"
        role="alert"
        title={t(`board.conflict.${report?.status ?? 'gone'}`, { name: report?.editorName })}
        testID="conflict"
      />
      <Row>{button('compare', 'primary', () => setComparing(true))}</Row>
      {comparing && (
        <Sheet
          title={t('board.conflict.title')}
          onClose={() => setComparing(false)}
          footer={
            <Row wrap>
              {button('theirs', 'dangerOutline', typing.discard)}
              {button('mine', 'secondary', typing.keep)}
            </Row>
          }
        >
          <Text>{t(report ? 'board.conflict.hint' : 'board.conflict.goneHint')}</Text>
          <Card>
            <Facts items={nets} />
          </Card>
          {report && (
            <Section title={t('board.conflict.latest')}>
              <ReportPreview {...report} {...{ property, rooms, month }} />
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}
