import { pick } from '#common/collections.js';
import { filing } from '#common/schemas/documents.js';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { showSuccess, useRefresh } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { changeDocument } from '../../services/documents';
import { FolderFields } from './FolderFields';
import { useFilingProperties } from './useFilingDrafts';

/** Renames and moves a document. */
export function RefileSheet({ document, onClose }) {
  const { t } = useText();
  const refresh = useRefresh();
  const { properties } = useFilingProperties(document.ownerId);
  const form = useSchemaForm(filing, pick(document, ['title', 'propertyId', 'docType']));
  const { dirtyFields } = form.formState;

  // Only what was edited is sent, so the other side's change to the rest stands.
  async function save(values) {
    await changeDocument(document.id, pick(values, Object.keys(dirtyFields)));
    await refresh('documents');
  }

  const move = (changes) =>
    Object.entries(changes).forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));

  return (
    <FormSheet
      title={t('documents.refile')}
      form={form}
      onSave={save}
      onSaved={() => showSuccess(t('app.saved'))}
      onClose={onClose}
      testID="refile-sheet"
    >
      <Field form={form} name="title" as={TextField} label={t('documents.title')} />
      <FolderFields properties={properties} value={form.watch()} onChange={move} />
      <Text size="small" color="secondary">
        {t('documents.refileHint')}
      </Text>
    </FormSheet>
  );
}
