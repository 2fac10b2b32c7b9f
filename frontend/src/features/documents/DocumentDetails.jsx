import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatBytes } from '#common/format.js';
import { Button } from '../../components/Button';
import { Facts, Group, ListRow } from '../../components/Card';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { useUser } from '../../contexts/SessionContext';
import { showSuccess, useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { recallDocument } from '../../services/documents';
import { DocumentHistory } from './DocumentHistory';
import { folderParams, folderPath } from './folders';
import { RefileSheet } from './RefileSheet';

/** What a document came with: where its link leads, and so which texts describe it. */
function originOf({ ownerId, threadId, messageId, requestId, reportId, reportPropertyId, reportMonth }) {
  if (requestId)
    return { kind: 'request', icon: 'clipboard-check-outline', to: ['RequestDetail', { requestId }] };
  if (reportId)
    return {
      kind: 'report',
      icon: 'chart-bar',
      to: reportMonth && ['OwnerReports', { ownerId, propertyId: reportPropertyId, month: reportMonth }],
    };
  return { kind: 'message', icon: 'forum-outline', to: threadId && ['Thread', { threadId, messageId }] };
}

function RecallButton({ document, kind }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useText();
  const recall = useAction(() => recallDocument(document.id), {
    refresh: ['documents', 'requests', 'reports'],
    onSuccess() {
      if (navigation.canGoBack()) navigation.goBack();
      showSuccess(t('documents.recalled'));
    },
  });

  async function ask() {
    const confirmed = await confirm({
      title: t('documents.recallTitle'),
      message: `${t('documents.recallEffect')}\n${t(`documents.origin.${kind}.recall`)}`,
      facts: [[t('documents.title'), document.title]],
      confirmLabel: t('documents.recall'),
      danger: true,
    });
    if (confirmed) recall.mutate();
  }

  return (
    <Button
      variant="dangerOutline"
      icon="undo-variant"
      label={t('documents.recall')}
      busy={recall.isPending}
      onPress={ask}
      testID="document-recall"
    />
  );
}

/** Everything about a document but its pages. `onLeave` is called before a link is followed. */
export function DocumentDetails({ document, onLeave }) {
  const navigation = useNavigation();
  const { t, instant } = useText();
  const [refiling, setRefiling] = useState(false);
  const sentByMySide = document.senderRole === useUser().role;
  const { kind, icon, to } = originOf(document);
  const follow = (...destination) => {
    onLeave?.();
    navigation.navigate(...destination);
  };

  return (
    <>
      <Text bold size="heading">
        {document.title}
      </Text>
      <Facts
        items={[
          [t('documents.sender'), document.senderName],
          [t('documents.sentAt'), instant(document.createdAt)],
          sentByMySide && [
            t('documents.openedAt'),
            document.openedAt ? instant(document.openedAt) : t('documents.notOpened'),
          ],
          [t('documents.size'), formatBytes(document.sizeBytes)],
        ]}
      />
      <Group>
        <ListRow
          icon="folder-outline"
          title={t('documents.openFolder')}
          subtitle={folderPath(t, document)}
          onPress={() => follow('Folder', folderParams(document))}
          testID="details-folder"
        />
        {to && (
          <ListRow
            icon={icon}
            title={t(`documents.origin.${kind}.open`)}
            onPress={() => follow(...to)}
            testID="details-origin"
          />
        )}
      </Group>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('documents.refile')}
        onPress={() => setRefiling(true)}
        testID="document-refile"
      />
      {sentByMySide && <RecallButton document={document} kind={kind} />}
      {document.history?.length > 0 && <DocumentHistory history={document.history} />}
      {refiling && <RefileSheet document={document} onClose={() => setRefiling(false)} />}
    </>
  );
}
