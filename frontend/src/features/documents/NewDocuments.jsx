import { useNavigation } from '@react-navigation/native';
import { Group, ListRow, Section } from '../../components/Card';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/theme';
import { folderPath, TYPE_LOOKS } from './folders';

/** More would push the folders off the screen, and they show their own counts. */
const SHOWN = 2;

/** The latest unopened documents, one tap from the tab. */
export function NewDocuments({ documents, ownerNames }) {
  const navigation = useNavigation();
  const { t } = useText();
  return (
    <Section title={t('documents.newDocuments')} style={{ marginBottom: space.sm }}>
      <Group>
        {documents.slice(0, SHOWN).map((document) => (
          <ListRow
            key={document.id}
            {...TYPE_LOOKS[document.docType]}
            title={document.title}
            subtitle={folderPath(t, document, ownerNames?.get(document.ownerId))}
            onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
            testID="new-document"
          />
        ))}
      </Group>
    </Section>
  );
}
