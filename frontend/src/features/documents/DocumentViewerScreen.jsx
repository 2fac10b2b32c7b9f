import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useUser } from '../../contexts/SessionContext';
import { useDocument } from '../../hooks/useDocuments';
import { useDocumentFile } from '../../hooks/useFiles';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { markOpened } from '../../services/documents';
import { FilePreview } from '../viewer/FilePreview';
import { DocumentDetails } from './DocumentDetails';
import { useStyles } from './DocumentViewerScreen.styles';
import { folderPath } from './folders';

/** Clears the "new" mark once the file is on the device to be read. Opened offline, it waits for the network. */
function useMarkOpened(document) {
  const { role } = useUser();
  const { mutate } = useMutation({ mutationFn: markOpened, networkMode: 'online' });
  const { data: file } = useDocumentFile(document);
  const unopenedId = file && document.senderRole !== role && !document.openedAt && document.id;
  useEffect(() => {
    if (unopenedId) mutate(unopenedId);
  }, [unopenedId, mutate]);
}

/** At a desk the details stand beside the pages. On a phone they open as a sheet. */
function Viewer({ document, showsDetails, onCloseDetails }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  useMarkOpened(document);
  return (
    <View style={styles.split}>
      <View style={styles.fill}>
        <Notice
          tone="amber"
          message={document.supersededAt && t('documents.supersededHint')}
          style={styles.notice}
        />
        <FilePreview key={document.id} document={document} />
      </View>
      {desk && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.details}>
          <DocumentDetails document={document} />
        </ScrollView>
      )}
      {!desk && showsDetails && (
        <Sheet title={t('documents.details')} onClose={onCloseDetails} testID="details-sheet">
          <DocumentDetails document={document} onLeave={onCloseDetails} />
        </Sheet>
      )}
    </View>
  );
}

export function DocumentViewerScreen({ route }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk, cramped } = useLayout();
  const [showsDetails, setShowsDetails] = useState(false);
  const query = useDocument(route.params.documentId);
  const document = query.data;

  const details = {
    icon: 'information-outline',
    label: t('documents.details'),
    onPress: () => setShowsDetails(true),
    testID: 'document-details',
  };
  return (
    <Screen
      title={document?.title ?? t('app.tabs.documents')}
      actions={[document && cramped && details]}
      toolbar={
        document &&
        !desk &&
        !cramped && (
          <Row>
            <Text size="small" color="secondary" numberOfLines={2} style={styles.fill}>
              {folderPath(t, document)}
            </Text>
            <Button variant="secondary" {...details} />
          </Row>
        )
      }
      scroll={!document}
      wide
    >
      {query.gone ? (
        <EmptyState
          icon="file-cancel-outline"
          tone="grey"
          title={t('documents.gone')}
          hint={t('documents.goneHint')}
        />
      ) : (
        <Loaded query={query}>
          {() => (
            <Viewer
              document={document}
              showsDetails={showsDetails}
              onCloseDetails={() => setShowsDetails(false)}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
