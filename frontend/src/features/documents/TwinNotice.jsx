import { Notice } from '../../components/Notice';
import { useText } from '../../hooks/useText';
import { folderPath } from './folders';

/** Warns that a picked file has been sent before, as the document `twin`. */
export function TwinNotice({ twin }) {
  const { t, instantDay } = useText();
  return (
    twin && (
      <Notice
        tone="amber"
        title={t('documents.alreadySent')}
        message={t('documents.alreadySentAs', {
          title: twin.title,
          day: instantDay(twin.createdAt),
          folder: folderPath(t, twin),
        })}
        testID="filing-twin"
      />
    )
  );
}

/** Goes above several `files`, where a file's own warning may be out of sight, and names those that are `sentBefore`. */
export function TwinSummary({ files, sentBefore }) {
  const { t } = useText();
  if (files.length < 2 || sentBefore.length === 0) return null;
  return (
    <Notice
      tone="amber"
      title={t('documents.someAlreadySent', { count: sentBefore.length })}
      message={sentBefore.map(({ name }) => name).join('\n')}
      testID="filing-twins"
    />
  );
}
