import { useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { MAX_BODY } from '#common/limits.js';
import { IconButton } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { FilingSheet } from '../documents/FilingSheet';
import { useFilingProperties } from '../documents/useFilingDrafts';
import { AttachSheet } from '../viewer/AttachSheet';
import { MediaThumb } from '../viewer/MediaThumb';
import { useStyles } from './Composer.styles';
import { Quote } from './MessageParts';
import { useComposer } from './useComposer';

// Safari ends the conversion before it reports the Enter that confirmed it, and marks that key with this code.
const INPUT_METHOD_KEY = 229;

const isSendKey = ({ key, shiftKey, isComposing, keyCode }) =>
  key === 'Enter' && !shiftKey && !isComposing && keyCode !== INPUT_METHOD_KEY;

function Tray({ media, onRemove }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tray}>
      {media.map((file) => (
        <Row key={file.id} style={styles.picked} testID="chat-picked">
          <MediaThumb file={file} size={64} />
          <IconButton
            icon="close"
            color="secondary"
            label={t('chat.removeFile', { name: file.name })}
            onPress={() => onRemove([file])}
            testID="chat-remove-file"
          />
        </Row>
      ))}
    </ScrollView>
  );
}

export function Composer({ thread, tray, quoteRequestId, onQuoteDone, aboveTabs }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk, cramped } = useLayout();
  const [attaching, setAttaching] = useState(false);
  const draft = useComposer({ threadId: thread.id, tray, requestId: quoteRequestId, onQuoteDone });
  const enterSends = desk && Platform.OS === 'web';
  // Fetched now, so that a folder can be suggested even if the network drops before a file is picked.
  useFilingProperties(thread.ownerId);

  function onKeyPress(event) {
    if (!enterSends || !isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    draft.send();
  }

  return (
    <View style={[styles.composer, aboveTabs && styles.aboveTabs]}>
      {quoteRequestId && (
        <Row gap="xs" style={styles.quoted}>
          <Quote requestId={quoteRequestId} style={styles.fill} />
          <IconButton icon="close" color="secondary" label={t('chat.removeQuote')} onPress={onQuoteDone} />
        </Row>
      )}
      {draft.media.length > 0 && <Tray media={draft.media} onRemove={draft.removeMedia} />}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="paperclip"
          label={t('chat.attach')}
          onPress={() => setAttaching(true)}
          testID="chat-attach"
        />
        <TextField
          bare
          multiline
          label={t('chat.message')}
          placeholder={t(cramped ? 'chat.shortPlaceholder' : 'chat.placeholder')}
          value={draft.text}
          onChange={draft.setText}
          onKeyPress={onKeyPress}
          maxLength={MAX_BODY}
          style={styles.field}
          inputStyle={styles.input}
          testID="chat-input"
        />
        <IconButton
          icon="send"
          color="onBrand"
          label={t('chat.send')}
          disabled={draft.empty || draft.saving}
          onPress={draft.send}
          style={styles.send}
          testID="chat-send"
        />
      </Row>
      {enterSends && (
        <Text size="caption" color="secondary" align="right">
          {t('chat.enterHint')}
        </Text>
      )}
      {attaching && <AttachSheet onFiles={draft.attach} onClose={() => setAttaching(false)} />}
      {draft.documents.length > 0 && (
        <FilingSheet
          ownerId={thread.ownerId}
          threadId={thread.id}
          files={draft.documents}
          onSend={draft.sendDocuments}
          onClose={() => draft.attach([])}
        />
      )}
    </View>
  );
}
