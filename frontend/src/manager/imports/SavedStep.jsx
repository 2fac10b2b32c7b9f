import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useText } from '../../hooks/useText';

export function SavedStep({ preview: { reports }, outcome: { reportIds, skipped }, onAnother }) {
  const { t, month: monthText } = useText();
  const navigation = useNavigation();
  const month = reports
    .map((report) => report.month)
    .sort()
    .at(-1);
  const reasons = skipped.map(({ position, reason, month: itsMonth }) =>
    t(`imports.skipped.${reason}`, { name: reports[position].propertyName, month: monthText(itsMonth) }),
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
      <Button
        label={t('imports.toBoard')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Reports', params: { month } })}
        testID="import-to-board"
      />
      <Button variant="secondary" label={t('imports.another')} onPress={onAnother} testID="import-another" />
    </Screen>
  );
}
