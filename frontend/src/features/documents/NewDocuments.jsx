import { Section } from '../../components/Card';
import { useText } from '../../hooks/useText';
import { DocumentRow } from './DocumentRow';

/** More would push the folders off the screen, and they show their own counts. */
const SHOWN = 2;

/** The latest unopened documents, one tap from the tab. */
export function NewDocuments({ documents, ownerNames }) {
  const { t } = useText();
  return (
    <Section title={t('documents.newDocuments')} testID="new-documents">
      {documents.slice(0, SHOWN).map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          showFolder
          ownerName={ownerNames?.get(document.ownerId)}
        />
      ))}
    </Section>
  );
}
