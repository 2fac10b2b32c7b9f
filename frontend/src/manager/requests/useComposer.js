import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { pick } from '#common/collections.js';
import { MAX_ATTACHMENTS } from '#common/limits.js';
import { attachment, id } from '#common/schemas/fields.js';
import { requestFields } from '#common/schemas/requests.js';
import { useConfirm } from '../../contexts/DialogContext';
import { requestFacts } from '../../features/requests/useDecision';
import { showSuccess, useRefresh } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProperty } from '../../hooks/useProperties';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { newClientId } from '../../services/device/ids';
import { uploadMedia } from '../../services/media';
import { postRequest } from '../../services/requests';
import { fetchThreads } from '../../services/threads';

// Each attachment holds a picked `file`, or the `media` of the request being reissued.
const composed = requestFields.extend({
  ownerId: id,
  documents: z
    .array(attachment.pick({ title: true, docType: true }).extend({ file: z.any() }))
    .max(MAX_ATTACHMENTS),
  pictures: z.array(z.any()).max(MAX_ATTACHMENTS),
});

const BLANK = {
  type: 'repair_quote',
  roomId: null,
  title: '',
  body: '',
  amount: '',
  dueDate: '',
  documents: [],
  pictures: [],
};

function startingValues({ ownerId = null, propertyId = null, earlier }) {
  if (!earlier) return { ...BLANK, ownerId, propertyId };
  return {
    ...BLANK,
    ...pick(earlier, ['ownerId', 'propertyId', 'roomId', 'type', 'title', 'body', 'amount']),
    pictures: earlier.media.map((media) => ({ media })),
  };
}

/** A forgotten quotation cannot be added afterwards, so having none is said too. */
const attachmentSummary = (t, { documents, pictures }) =>
  [
    ...documents.map(({ title }) => title),
    ...(pictures.length > 0 ? [t('requests.composer.pictureCount', { count: pictures.length })] : []),
  ].join('\n') || t('requests.composer.noAttachments');

/** The composer's form and its `send`. A retry after a failure uploads no file twice and makes no second request. */
export function useComposer(start) {
  const navigation = useNavigation();
  const { t, day } = useText();
  const confirm = useConfirm();
  const refresh = useRefresh();
  const form = useSchemaForm(composed, startingValues(start));
  const release = useDiscardGuard(form.dirty);
  const { data: property } = useProperty(form.watch('propertyId'));
  const [clientId] = useState(newClientId);
  const [progress, setProgress] = useState(null);
  const uploaded = useRef(new Map());

  async function uploadAll(files) {
    for (const [index, file] of files.entries()) {
      if (uploaded.current.has(file.id)) continue;
      const onProgress = (part) => setProgress(Math.round(((index + part) * 100) / files.length));
      uploaded.current.set(file.id, (await uploadMedia(file, { onProgress })).id);
    }
  }

  async function deliver({ ownerId, documents, pictures, ...fields }) {
    const files = [...documents, ...pictures].flatMap(({ file }) => file ?? []);
    await uploadAll(files).finally(() => setProgress(null));
    const [thread] = (await fetchThreads({ ownerId, limit: 1 })).items;
    return postRequest({
      ...fields,
      clientId,
      threadId: thread.id,
      replacesId: start.earlier?.id,
      documents: documents.map(({ file, ...filing }) => ({
        ...filing,
        mediaId: uploaded.current.get(file.id),
      })),
      mediaIds: pictures.map(({ file, media }) => media?.id ?? uploaded.current.get(file.id)),
    });
  }

  const askToSend = (values) =>
    confirm({
      title: t('requests.composer.confirm'),
      message: t('requests.composer.frozen'),
      facts: [
        [t('requests.owner'), property?.ownerName],
        ...requestFacts(t, {
          ...values,
          propertyName: property?.name,
          roomLabel: property?.rooms.find((room) => room.id === values.roomId)?.label,
        }),
        [t('requests.dueDate'), values.dueDate && day(values.dueDate)],
        [t('requests.attachments'), attachmentSummary(t, values)],
      ],
      confirmLabel: t('requests.composer.send'),
    });

  const send = form.submit(async (values) => {
    if (!(await askToSend(values))) return;
    const request = await deliver(values);
    refresh('requests', 'home');
    showSuccess(t('requests.composer.sent'));
    release();
    navigation.replace('RequestDetail', { requestId: request.id });
  });

  return { form, rooms: property?.rooms ?? [], send, progress };
}
