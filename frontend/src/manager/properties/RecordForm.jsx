import { pick } from '#common/collections.js';
import { Button } from '../../components/Button';
import { OnEnter } from '../../components/fields/Field';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { showSuccess, useRefresh } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useText } from '../../hooks/useText';
import { deleteRecord, saveRecord } from '../../services/properties';
import { useConfirmedAction } from '../parts/useConfirmedAction';

/** A form starts from its record, so until that is here the screen shows the query's state. */
export const RecordLoader = ({ title, query, children }) =>
  query.data ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <Loaded query={query} />
    </Screen>
  );

/**
 * Saves or deletes a `useRecordForm`'s property, room or contract. `kind` is its route, `parent` the id that a new one hangs from.
 * With `onSavedMore`, a second button saves and stays for the next one.
 */
export function RecordForm({
  kind,
  id,
  parent,
  form,
  title,
  subtitle,
  onSaved,
  onSavedMore,
  onDeleted,
  children,
}) {
  const { t } = useText();
  const refresh = useRefresh();
  const release = useDiscardGuard(form.dirty);
  const leaving = (go) => (result) => {
    release();
    go(result);
  };

  const saveThen = (next) =>
    form.submit(async (values) => {
      const saved = await saveRecord(kind, id, id ? pick(values, form.changed) : { ...values, ...parent });
      await refresh('properties', 'owners');
      showSuccess(t('app.saved'));
      next(saved);
    });
  const save = saveThen(leaving(onSaved));

  const removal = useConfirmedAction(() => deleteRecord(kind, id), {
    refresh: ['properties', 'owners'],
    onSuccess: leaving((result) => {
      showSuccess(t(result?.archived ? 'properties.archived' : 'properties.deleted'));
      onDeleted();
    }),
  });

  const remove = () =>
    removal.ask({
      title: t(`properties.remove.${kind}`),
      message: t(`properties.removeHint.${kind}`),
      confirmLabel: t('app.delete'),
      danger: true,
    });

  const footer = (
    <>
      <Notice tone="red" message={form.failure} />
      <Row wrap>
        {onSavedMore && (
          <Button
            grow
            variant="secondary"
            label={t('properties.saveAndAdd')}
            disabled={form.busy}
            onPress={saveThen(onSavedMore)}
            testID="save-more"
          />
        )}
        <Button grow label={t('app.save')} busy={form.busy} onPress={save} testID="save" />
      </Row>
    </>
  );

  return (
    <Screen {...{ title, subtitle, footer }}>
      <OnEnter value={save}>{children}</OnEnter>
      {id && (
        <Row>
          <Button
            variant="dangerOutline"
            icon="trash-can-outline"
            label={t('app.delete')}
            busy={removal.busy}
            onPress={remove}
            testID="delete"
          />
        </Row>
      )}
    </Screen>
  );
}
