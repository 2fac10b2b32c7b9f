import { useNavigation } from '@react-navigation/native';
import { MAX_BULK_PUBLISH } from '#common/limits.js';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useImportedDrafts } from '../../hooks/useImports';
import { useText } from '../../hooks/useText';
import { usePublishing } from '../parts/usePublishing';
import { monthsOf, periodLabel } from './wording';

/** Publishes the drafts that this file saved, as they stand now, and no others. */
function PublishButton({ importId, months, reportIds, onPublished }) {
  const { data: drafts = [], isLoading } = useImportedDrafts(importId, months, reportIds);
  const publishing = usePublishing(drafts, periodLabel(useText(), months), onPublished);
  return <Button {...publishing} busy={publishing.busy || isLoading} testID="import-publish" />;
}

export function SavedStep({ preview: { id, reports }, outcome: { reportIds, skipped }, onAnother }) {
  const { t, month: monthText } = useText();
  const navigation = useNavigation();
  const months = monthsOf(reports);
  const toBoard = () => navigation.popTo('Tabs', { screen: 'Reports', params: { month: months.at(-1) } });
  const reasons = skipped.map(({ position, reason, month }) =>
    t(`imports.skipped.${reason}`, { name: reports[position].propertyName, month: monthText(month) }),
  );
  return (
    <Screen title={t('imports.title')}>
      <EmptyState
        icon={skipped.length > 0 ? 'alert-outline' : 'check-circle-outline'}
        tone={skipped.length > 0 ? 'amber' : 'green'}
        title={t('imports.saved', { count: reportIds.length })}
        hint={t('imports.savedHint')}
        testID="import-saved"
      />
      {skipped.length > 0 && (
        <Notice
          tone="amber"
          title={t('imports.notSaved', { count: skipped.length })}
          message={reasons.join('\n')}
        />
      )}
      {reportIds.length > 0 && reportIds.length <= MAX_BULK_PUBLISH && (
        <PublishButton importId={id} {...{ months, reportIds }} onPublished={toBoard} />
      )}
      <Button variant="secondary" label={t('imports.toBoard')} onPress={toBoard} testID="import-to-board" />
      <Button variant="plain" label={t('imports.another')} onPress={onAnother} testID="import-another" />
    </Screen>
  );
}
