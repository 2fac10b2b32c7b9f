import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { DOC_TYPES } from '#common/enums.js';
import { titleOf } from '#common/filing.js';
import { formatBytes } from '#common/format.js';
import { MAX_ATTACHMENTS } from '#common/limits.js';
import { Button, IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TwinNotice, TwinSummary } from '../../features/documents/TwinNotice';
import { AttachSheet } from '../../features/viewer/AttachSheet';
import { MediaThumb } from '../../features/viewer/MediaThumb';
import { showError } from '../../hooks/useAction';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useText } from '../../hooks/useText';
import { useTwins } from '../../hooks/useTwins';
import { SideBySide } from '../parts/SideBySide';
import { docTypeOf } from './docTypeOf';
import { EarlierDocuments } from './EarlierDocuments';

function DocumentFields({ form, name, file, twin, onRemove }) {
  const { t } = useText();
  const [type, docType] = form.watch(['type', `${name}.docType`]);
  return (
    <Card>
      <Row>
        <Icon name="file-document-outline" />
        <Column grow>
          <Text size="small" color="secondary">{`${file.name} · ${formatBytes(file.size)}`}</Text>
        </Column>
        <IconButton
          icon="close"
          color="secondary"
          label={t('requests.composer.remove', { name: file.name })}
          onPress={onRemove}
          testID="attachment-remove"
        />
      </Row>
      <TwinNotice twin={twin} />
      <SideBySide>
        <Field
          form={form}
          name={`${name}.title`}
          as={TextField}
          label={t('requests.composer.documentTitle')}
        />
        <Field
          form={form}
          name={`${name}.docType`}
          as={SelectField}
          label={t('requests.composer.folder')}
          value={docTypeOf(type, { file, docType })}
          options={DOC_TYPES.map((value) => ({ value, label: t(`terms.docType.${value}`) }))}
        />
      </SideBySide>
    </Card>
  );
}

export function ComposerAttachments({ form, earlier }) {
  const { t } = useText();
  const [picking, setPicking] = useState(false);
  const { pickDocuments, busy } = useFilePicker();
  const documents = useFieldArray({ control: form.control, name: 'documents' });
  const pictures = useFieldArray({ control: form.control, name: 'pictures' });
  const room = MAX_ATTACHMENTS - documents.fields.length - pictures.fields.length;
  const attached = documents.fields.map(({ file }) => file);
  const twins = useTwins(form.watch('ownerId'), attached).map(
    ({ data }, index) => !attached[index].copyOf && data,
  );

  const addDocument = (file, title) =>
    documents.append({ file, title, docType: null }, { shouldFocus: false });

  function add(files) {
    if (files.length > room) showError({ message: t('invalid.tooMany', { limit: MAX_ATTACHMENTS }) });
    for (const file of files.slice(0, room))
      if (file.purpose === 'document') addDocument(file, titleOf(file.name));
      else pictures.append({ file });
  }

  return (
    <Section title={t('requests.attachments')}>
      <TwinSummary files={attached} sentBefore={attached.filter((_, index) => twins[index])} />
      {earlier && (
        <EarlierDocuments
          earlier={earlier}
          attached={documents.fields}
          disabled={room === 0}
          onAttach={addDocument}
        />
      )}
      {documents.fields.map(({ id, file }, index) => (
        <DocumentFields
          key={id}
          form={form}
          name={`documents.${index}`}
          file={file}
          twin={twins[index]}
          onRemove={() => documents.remove(index)}
        />
      ))}
      {pictures.fields.length > 0 && (
        <Row wrap>
          {pictures.fields.map(({ id, file, media }, index) => (
            <Column key={id} gap="xs">
              <MediaThumb file={file} media={media} size={104} />
              <Button variant="plain" label={t('app.delete')} onPress={() => pictures.remove(index)} />
            </Column>
          ))}
        </Row>
      )}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="paperclip"
          label={t('requests.composer.attachDocument')}
          busy={busy}
          disabled={room === 0}
          onPress={async () => add(await pickDocuments({ multiple: true }))}
          testID="request-attach-document"
        />
        <Button
          grow
          variant="secondary"
          icon="camera-outline"
          label={t('requests.composer.attachPhoto')}
          disabled={room === 0}
          onPress={() => setPicking(true)}
          testID="request-attach"
        />
      </Row>
      {picking && <AttachSheet onFiles={add} onClose={() => setPicking(false)} />}
    </Section>
  );
}
