import { useNavigation } from '@react-navigation/native';
import { Group, ListRow, Section } from '../../components/Card';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/theme';
import { folderPath, TYPE_LOOKS } from './folders';

/** More would push the folders off the screen, and they show their own counts. */
const SHOWN = 2;

export function NewDocumentRow({ document, ownerName, testID = 'new-document' }) {
  const navigation = useNavigation();
  const { t } = useText();
  return (
    <ListRow
      {...TYPE_LOOKS[document.docType]}
      title={document.title}
      subtitle={folderPath(t, document, ownerName)}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
      testID={testID}
    />
  );
}

/** The latest unopened documents, one tap from the tab. */
export function NewDocuments({ documents, ownerNames }) {
  const { t } = useText();
  return (
    <Section title={t('documents.newDocuments')} style={{ marginBottom: space.sm }}>
      <Group>
        {documents.slice(0, SHOWN).map((document) => (
          <NewDocumentRow
            key={document.id}
            document={document}
            ownerName={ownerNames?.get(document.ownerId)}
          />
        ))}
      </Group>
    </Section>
  );
}
