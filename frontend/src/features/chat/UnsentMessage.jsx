import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { formatBytes } from '#common/format.js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TRANSIENT } from '../../config/queryClient';
import { useConfirm } from '../../contexts/DialogContext';
import { useSync } from '../../contexts/SyncContext';
import { useText } from '../../hooks/useText';
import { useStyles } from './Message.styles';
import { Bubble, CardFrame, Quote, Thumbs } from './MessageParts';

function KeptThumbs({ item }) {
  const { files } = useSync();
  const { data = [] } = useQuery({
    ...TRANSIENT,
    queryKey: ['unsent', item.id],
    queryFn: () => Promise.all(item.files.map(files.open)),
    networkMode: 'always',
    staleTime: 'static',
  });
  return <Thumbs media={data} mine />;
}

function Status({ item: { id, status, delayed, progress, error, files } }) {
  const styles = useStyles();
  const { t } = useText();
  const { outbox } = useSync();
  const confirm = useConfirm();
  const failed = status === 'failed';
  const percent = Math.round((progress ?? 0) * 100);
  const stuck = failed || delayed;

  async function cancel() {
    const question = {
      title: t('chat.discardTitle'),
      message: t('chat.discardHint'),
      confirmLabel: t('chat.discard'),
      danger: true,
    };
    if (await confirm(question)) await outbox.discard(id);
  }

  return (
    <>
      {percent > 0 && (
        <View
          role="progressbar"
          aria-label={t('chat.uploading', { percent })}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
      <Badge
        status={failed ? 'failed' : 'queued'}
        icon={failed ? 'alert-circle-outline' : 'clock-outline'}
        label={
          percent > 0
            ? t('chat.uploading', { percent })
            : t(failed ? 'chat.status.failed' : 'chat.status.queued')
        }
        testID="message-status"
      />
      {failed && (
        <Text role="alert" size="small" color="danger" align="right">
          {error.status ? error.message : t('chat.fileLost')}
        </Text>
      )}
      {(stuck || files.length > 0) && (
        <Row wrap gap="xs" style={styles.status}>
          <Button variant="plain" label={t('chat.discard')} onPress={cancel} testID="message-cancel" />
          {stuck && (
            <Button
              variant="plain"
              icon="refresh"
              label={t('app.retry')}
              onPress={() => outbox.retry(id)}
              testID="message-retry"
            />
          )}
        </Row>
      )}
    </>
  );
}

/** A message still in the outbox. */
export function UnsentMessage({ item }) {
  const styles = useStyles();
  const { text, requestId, document } = item.payload;
  return (
    <View style={[styles.row, styles.mine, styles.unsent]} testID="message-unsent">
      <View style={[styles.line, styles.mineLine]}>
        <View style={[styles.parts, styles.mine]}>
          {requestId && <Quote requestId={requestId} />}
          {document ? (
            <CardFrame>
              <Group>
                <ListRow
                  icon="file-document-outline"
                  tone="grey"
                  title={document.title}
                  subtitle={formatBytes(item.files[0].size)}
                />
              </Group>
            </CardFrame>
          ) : (
            item.files.length > 0 && <KeptThumbs item={item} />
          )}
          {Boolean(text) && <Bubble text={text} mine />}
          <Status item={item} />
        </View>
      </View>
    </View>
  );
}
