import { Button } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { useUser } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { newClientId } from '../../services/device/ids';
import { openFile } from '../../services/fileCache';

function EarlierDocument({ document: { id, title, mime }, disabled, onAttach }) {
  const { t } = useText();
  const user = useUser();
  const fetching = useAction(() => openFile(user.id, id, `/documents/${id}/file`), {
    onSuccess: (file) =>
      onAttach({ ...file, id: newClientId(), name: title, mime, purpose: 'document', copyOf: id }, title),
  });
  const label = t('requests.composer.attachAgain');
  return (
    <ListRow
      title={title}
      subtitle={t('requests.composer.attachedBefore')}
      trailing={
        <Button
          variant="secondary"
          {...{ label, disabled }}
          aria-label={`${label}: ${title}`}
          busy={fetching.isPending}
          onPress={() => fetching.mutate()}
          testID="attach-again"
        />
      }
    />
  );
}

/** A reissue often has a new quotation, so each earlier document is offered, and none goes out unasked. */
export function EarlierDocuments({ earlier, attached, ...attaching }) {
  const offered = earlier.documents.filter(
    ({ id, recalledAt }) => !recalledAt && !attached.some(({ file }) => file.copyOf === id),
  );
  if (offered.length === 0) return null;
  return (
    <Group>
      {offered.map((document) => (
        <EarlierDocument key={document.id} document={document} {...attaching} />
      ))}
    </Group>
  );
}
