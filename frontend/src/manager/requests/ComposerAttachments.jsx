import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { DOC_TYPES } from '#common/enums.js';
import { titleOf } from '#common/filing.js';
import { formatBytes } from '#common/format.js';
import { MAX_ATTACHMENTS } from '#common/limits.js';
import { DOC_TYPE_OF_REQUEST } from '#common/requests.js';
import { Button, IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TwinNotice } from '../../features/documents/TwinNotice';
import { AttachSheet } from '../../features/viewer/AttachSheet';
import { MediaThumb } from '../../features/viewer/MediaThumb';
import { showError } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { useTwins } from '../../hooks/useTwins';

function DocumentFields({ form, name, file, onRemove }) {
  const { t } = useText();
  const [ownerId, type, docType] = form.watch(['ownerId', 'type', `${name}.docType`]);
  const [{ data: twin }] = useTwins(ownerId, [file]);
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
      <Field form={form} name={`${name}.title`} as={TextField} label={t('requests.composer.documentTitle')} />
      <Field
        form={form}
        name={`${name}.docType`}
        as={SelectField}
        label={t('requests.composer.folder')}
        value={docType ?? DOC_TYPE_OF_REQUEST[type]}
        options={DOC_TYPES.map((value) => ({ value, label: t(`terms.docType.${value}`) }))}
      />
    </Card>
  );
}

export function ComposerAttachments({ form, hint }) {
  const { t } = useText();
  const [picking, setPicking] = useState(false);
  const documents = useFieldArray({ control: form.control, name: 'documents' });
  const pictures = useFieldArray({ control: form.control, name: 'pictures' });
  const room = MAX_ATTACHMENTS - documents.fields.length - pictures.fields.length;

  function add(files) {
    if (files.length > room) showError({ message: t('invalid.tooMany', { limit: MAX_ATTACHMENTS }) });
    for (const file of files.slice(0, room))
      if (file.purpose === 'document')
        documents.append({ file, title: titleOf(file.name), docType: null }, { shouldFocus: false });
      else pictures.append({ file });
  }

  return (
    <Section title={t('requests.attachments')}>
      {Boolean(hint) && (
        <Text size="small" color="secondary">
          {hint}
        </Text>
      )}
      {documents.fields.map(({ id, file }, index) => (
        <DocumentFields
          key={id}
          form={form}
          name={`documents.${index}`}
          file={file}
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
      <Button
        variant="secondary"
        icon="paperclip"
        label={t('requests.composer.attach')}
        disabled={room === 0}
        onPress={() => setPicking(true)}
        testID="request-attach"
      />
      {picking && <AttachSheet onFiles={add} onClose={() => setPicking(false)} />}
    </Section>
  );
}
