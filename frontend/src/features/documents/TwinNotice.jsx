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
