import { useEffect, useRef } from 'react';
import { useConfirm } from '../contexts/DialogContext';
import { discardQuestion } from '../hooks/useDiscardGuard';
import { useReloadGuard } from '../hooks/useReloadGuard';
import { useText } from '../hooks/useText';
import { Button } from './Button';
import { OnEnter } from './fields/Field';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** A short `useSchemaForm` in a sheet. It closes once `onSave` succeeds, then calls `onSaved`, and asks before dropping what was typed. */
export function FormSheet({ title, form, submitLabel, danger, onSave, onSaved, onClose, children, testID }) {
  const { t } = useText();
  const confirm = useConfirm();
  useReloadGuard(form.dirty);
  // A toast shown any sooner would appear in the sheet, and go with it.
  const afterClosing = useRef(null);
  useEffect(() => () => void afterClosing.current?.(), []);
  const save = form.submit(async (values) => {
    await onSave(values);
    afterClosing.current = onSaved;
    onClose();
  });
  async function close() {
    if (!form.dirty || (await confirm(discardQuestion(t)))) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      testID={testID}
      footer={
        <>
          <Notice tone="red" message={form.failure} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={submitLabel ?? t('app.save')}
            busy={form.busy}
            onPress={save}
            testID="sheet-save"
          />
        </>
      }
    >
      <OnEnter value={save}>{children}</OnEnter>
    </Sheet>
  );
}
