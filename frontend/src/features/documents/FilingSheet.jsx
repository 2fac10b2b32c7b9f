import { useState } from 'react';
import { formatBytes } from '#common/format.js';
import { MAX_TITLE } from '#common/limits.js';
import { filing } from '#common/schemas/documents.js';
import { describeIssue } from '#common/schemas/fields.js';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { showError } from '../../hooks/useAction';
import { discardQuestion } from '../../hooks/useDiscardGuard';
import { useText } from '../../hooks/useText';
import { FolderFields } from './FolderFields';
import { folderPath } from './folders';
import { TwinNotice, TwinSummary } from './TwinNotice';
import { useFilingDrafts } from './useFilingDrafts';

function Draft({ file, document, twin, reading, change, properties, onRemove }) {
  const { t } = useText();
  const problem = filing.safeParse(document).error?.issues[0].message;
  const propertyName = properties.find(({ id }) => id === document.propertyId)?.name;
  return (
    <Card testID="filing-draft">
      <Row>
        <Text size="small" color="secondary" style={{ flex: 1 }}>
          {`${file.name} · ${formatBytes(file.size)}`}
        </Text>
        {onRemove && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('documents.leaveOut', { name: file.name })}
            onPress={onRemove}
            testID="filing-remove"
          />
        )}
      </Row>
      <TwinNotice twin={twin} />
      <Notice
        tone="green"
        icon="folder-outline"
        title={t('documents.willFileIn', { folder: folderPath(t, { ...document, propertyName }) })}
        message={reading && t('documents.reading')}
        aria-live="polite"
        testID="filing-folder"
      />
      <TextField
        label={t('documents.title')}
        value={document.title}
        onChange={(title) => change({ title })}
        error={problem && describeIssue(t, problem)}
        maxLength={MAX_TITLE}
        testID="filing-title"
      />
      <FolderFields properties={properties} value={document} onChange={change} />
    </Card>
  );
}

/** Shows where each picked file will be filed before it is sent. `onSend` gets `[{file, document}]`, and closes the sheet. */
export function FilingSheet({ ownerId, threadId, files, onSend, onClose }) {
  const { t } = useText();
  const confirm = useConfirm();
  const [kept, setKept] = useState(files);
  const [sending, setSending] = useState(false);
  const { drafts, properties, typed, checking } = useFilingDrafts({ ownerId, threadId, files: kept });
  const checked = drafts.map(({ document }) => filing.safeParse(document));
  const sentBefore = drafts.filter(({ twin }) => twin).map(({ file }) => file);

  async function send() {
    setSending(true);
    try {
      await onSend(kept.map((file, index) => ({ file, document: checked[index].data })));
    } catch (error) {
      showError(error);
    }
    setSending(false);
  }

  return (
    <Sheet
      title={t('documents.sendTitle', { count: kept.length })}
      onClose={async () => (!typed || (await confirm(discardQuestion(t)))) && onClose()}
      testID="filing-sheet"
      footer={
        <Button
          icon="send"
          label={t(sentBefore.length > 0 ? 'documents.sendAgain' : 'documents.send')}
          busy={checking || sending}
          disabled={checked.some(({ success }) => !success)}
          onPress={send}
          testID="filing-send"
        />
      }
    >
      <TwinSummary files={kept} sentBefore={sentBefore} />
      {drafts.map((draft) => (
        <Draft
          key={draft.file.id}
          {...draft}
          properties={properties}
          onRemove={kept.length > 1 && (() => setKept(kept.filter((file) => file !== draft.file)))}
        />
      ))}
    </Sheet>
  );
}
