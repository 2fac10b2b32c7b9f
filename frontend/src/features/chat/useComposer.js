import { useEffect, useRef, useState } from 'react';
import { MAX_ATTACHMENTS } from '#common/limits.js';
import { isBlank } from '#common/text.js';
import { useSync } from '../../contexts/SyncContext';
import { showError } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useText } from '../../hooks/useText';
import { laneOf } from './useUnsent';

const isDocument = ({ purpose }) => purpose === 'document';
const isMedia = (file) => !isDocument(file);

/** What is being written in a thread. Nothing leaves it until the outbox has stored it. */
export function useComposer({ threadId, tray, requestId, onQuoteDone }) {
  const { t } = useText();
  const { outbox } = useSync();
  const [text, setText] = useDraft(laneOf(threadId));
  const media = tray.files.filter(isMedia);
  const documents = tray.files.filter(isDocument);
  const [saving, setSaving] = useState(false);
  const latest = useRef({ text, saving: false });
  const empty = isBlank(text) && media.length === 0;

  useEffect(() => {
    latest.current.text = text;
  }, [text]);

  async function queue(fields, files) {
    const payload = { threadId, requestId, ...fields };
    await outbox.add({ kind: 'message', lane: laneOf(threadId), payload, files }).catch(() => {
      throw new Error(t('chat.storageFull'));
    });
    if (requestId) onQuoteDone();
  }

  const removeMedia = (files) => tray.change((current) => current.filter((file) => !files.includes(file)));

  async function send() {
    if (empty || latest.current.saving) return;
    latest.current.saving = true;
    setSaving(true);
    try {
      await queue({ text: text.trimEnd() }, media);
      // Copying a video takes a while, and what was typed meanwhile stays.
      const typed = latest.current.text;
      setText(typed.startsWith(text) ? typed.slice(text.length) : typed);
      removeMedia(media);
    } catch (error) {
      showError(error);
    }
    latest.current.saving = false;
    setSaving(false);
  }

  function attach(files) {
    const all = [...media, ...files.filter(isMedia)];
    if (all.length > MAX_ATTACHMENTS)
      showError({ message: t('errors.too_many_files', { limit: MAX_ATTACHMENTS }) });
    tray.change(() => [...all.slice(0, MAX_ATTACHMENTS), ...files.filter(isDocument)]);
  }

  async function sendDocuments(filings) {
    try {
      for (const { file, document } of filings) await queue({ document }, [file]);
    } finally {
      // Even after a failure, since sending the sheet again would repeat those already queued.
      tray.change((current) => current.filter(isMedia));
    }
  }

  return { text, setText, media, removeMedia, documents, attach, send, sendDocuments, empty, saving };
}
