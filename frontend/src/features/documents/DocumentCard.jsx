import { useNavigation } from '@react-navigation/native';
import { formatBytes } from '#common/format.js';
import { Group, ListRow } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { AbsentRow } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDocument } from '../../hooks/useDocuments';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './DocumentCard.styles';
import { DocumentBadges } from './DocumentRow';
import { folderParams, folderPath, TYPE_LOOKS } from './folders';

/** A document wherever it was sent. It reads the live record, so it follows a rename, a move and a recall. */
export function DocumentCard({ documentId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const { cramped } = useLayout();
  const query = useDocument(documentId);
  const document = query.data;

  if (!document)
    return (
      <Group testID="document-card">
        {query.gone ? (
          <ListRow icon="file-cancel-outline" tone="grey" title={t('documents.recalledCard')} />
        ) : (
          <AbsentRow icon="file-outline" title={t('documents.document')} query={query} />
        )}
      </Group>
    );

  const { icon, tone } = TYPE_LOOKS[document.docType];
  return (
    <Group testID="document-card">
      <Touchable
        style={[styles.part, styles.file]}
        onPress={() => navigation.navigate('DocumentViewer', { documentId })}
        testID="document-open"
      >
        {!cramped && <IconTile name={icon} tone={tone} size={40} />}
        <Column grow gap="xs">
          <Text bold>{document.title}</Text>
          <Row wrap gap="xs">
            <Text size="small" color="secondary">
              {`${document.mime.split('/')[1].toUpperCase()} · ${formatBytes(document.sizeBytes)}`}
            </Text>
            <DocumentBadges document={document} />
          </Row>
        </Column>
      </Touchable>
      <Touchable
        role="link"
        style={[styles.part, styles.folder]}
        onPress={() => navigation.navigate('Folder', folderParams(document))}
        testID="document-folder"
      >
        {!cramped && <Icon name="folder-outline" color="brandText" size={20} />}
        <Text size="small" color="brandText" style={styles.fill}>
          {t('documents.filedIn', { folder: folderPath(t, document) })}
        </Text>
        <Icon name="chevron-right" color="muted" size={20} />
      </Touchable>
    </Group>
  );
}
