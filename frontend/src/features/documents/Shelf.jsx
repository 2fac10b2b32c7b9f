import { useNavigation } from '@react-navigation/native';
import { isInFolder } from '#common/folders.js';
import { Badge } from '../../components/Badge';
import { Group, ListRow, Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/theme';
import { folderParams, placeName, TYPE_LOOKS } from './folders';

/** With less, a folder's two counts side by side would break its name in the middle. */
const ROOM_FOR_BOTH_COUNTS = 360;

const Beside = (props) => <Row wrap {...props} />;
const Stacked = (props) => <Column gap="xs" style={{ alignItems: 'flex-end' }} {...props} />;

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
  const { width, scale, cramped } = useLayout();
  const Counts = !cramped && width / scale < ROOM_FOR_BOTH_COUNTS ? Stacked : Beside;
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
              <Counts>
                <NewCount
                  documents={unopened.filter((document) => isInFolder(document, folderParams(folder)))}
                />
                <Text color="secondary">{t('documents.count', { count: folder.count })}</Text>
              </Counts>
            }
            onPress={() => navigation.navigate('Folder', folderParams(folder))}
            testID={`folder-${shelf.id}-${folder.docType}`}
          />
        ))}
      </Group>
    </Section>
  );
}
