import { pick } from '#common/collections.js';
import { filing } from '#common/schemas/documents.js';
import { Button } from '../../components/Button';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { showSuccess, useRefresh } from '../../hooks/useAction';
import { discardQuestion } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { changeDocument } from '../../services/documents';
import { FolderFields } from './FolderFields';
import { useFilingProperties } from './useFilingDrafts';

/** Renames and moves a document. */
export function RefileSheet({ document, onClose }) {
  const { t } = useText();
  const confirm = useConfirm();
  const refresh = useRefresh();
  const { properties } = useFilingProperties(document.ownerId);
  const form = useSchemaForm(filing, pick(document, ['title', 'propertyId', 'docType']));
  const { dirtyFields } = form.formState;

  // Only what was edited is sent, so the other side's change to the rest stands.
  const save = form.submit(async (values) => {
    await changeDocument(document.id, pick(values, Object.keys(dirtyFields)));
    await refresh('documents');
    onClose();
    showSuccess(t('app.saved'));
  });

  async function close() {
    if (!dirtyFields.title || (await confirm(discardQuestion(t)))) onClose();
  }

  return (
    <Sheet
      title={t('documents.refile')}
      onClose={close}
      testID="refile-sheet"
      footer={
        <>
          <Notice tone="red" message={form.failure} />
          <Button label={t('app.save')} busy={form.busy} onPress={save} testID="refile-save" />
        </>
      }
    >
      <Field form={form} name="title" as={TextField} label={t('documents.title')} />
      <FolderFields
        properties={properties}
        value={form.watch()}
        onChange={(changes) =>
          Object.entries(changes).forEach(([name, value]) =>
            form.setValue(name, value, { shouldDirty: true }),
          )
        }
      />
      <Text size="small" color="secondary">
        {t('documents.refileHint')}
      </Text>
    </Sheet>
  );
}
