import { useNavigation } from '@react-navigation/native';
import { isInFolder } from '#common/folders.js';
import { Badge } from '../../components/Badge';
import { Group, ListRow, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/theme';
import { folderParams, placeName, TYPE_LOOKS } from './folders';

export function NewCount({ documents }) {
  const { t } = useText();
  return (
    documents.length > 0 && <Badge tone="red" label={t('documents.newCount', { number: documents.length })} />
  );
}

/** One property's folders, or General's. `unopened` are the owner's new documents. */
export function Shelf({ shelf, unopened }) {
  const navigation = useNavigation();
  const { t } = useText();
  return (
    <Section
      title={placeName(t, shelf)}
      action={shelf.propertyArchived && <Badge label={t('documents.archived')} />}
      style={{ marginBottom: space.sm }}
    >
      <Group>
        {shelf.folders.map((folder) => (
          <ListRow
            key={folder.docType}
            {...TYPE_LOOKS[folder.docType]}
            title={t(`terms.docType.${folder.docType}`)}
            trailing={
              <Row wrap>
                <NewCount
                  documents={unopened.filter((document) => isInFolder(document, folderParams(folder)))}
                />
                <Text color="secondary">{t('documents.count', { count: folder.count })}</Text>
              </Row>
            }
            onPress={() => navigation.navigate('Folder', folderParams(folder))}
            testID={`folder-${shelf.id}-${folder.docType}`}
          />
        ))}
      </Group>
    </Section>
  );
}
