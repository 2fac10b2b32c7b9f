import { useMemo, useState } from 'react';
import { shelvesOf } from '#common/folders.js';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/TextField';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useFolders, useUnopenedDocuments } from '../../hooks/useDocuments';
import { useOwnerName } from '../../hooks/useOwners';
import { useSearch } from '../../hooks/useSearch';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/theme';
import { ArchiveSheet } from './ArchiveSheet';
import { NewDocuments } from './NewDocuments';
import { SearchResults } from './SearchResults';
import { Shelf } from './Shelf';

/** One owner's folders: an owner's own tab, and what a manager opens for any owner. */
export function OwnerDocumentsScreen({ route }) {
  const ownerId = route.params?.ownerId;
  const { t } = useText();
  const ownerName = useOwnerName(ownerId);
  const { q, field } = useSearch();
  const [archiving, setArchiving] = useState(false);
  const folders = useFolders(ownerId);
  const shelves = useMemo(() => shelvesOf(folders.data ?? []), [folders.data]);
  const unopened = useUnopenedDocuments(ownerId);

  const archive = {
    icon: 'folder-download-outline',
    label: t('documents.download'),
    onPress: () => setArchiving(true),
  };
  return (
    <Screen
      title={t('app.tabs.documents')}
      subtitle={ownerName}
      toolbar={<SearchField label={t('documents.search')} {...field} />}
      actions={[shelves.length > 0 && { ...archive, testID: 'archive' }]}
      scroll={false}
    >
      {q ? (
        <SearchResults ownerId={ownerId} q={q} />
      ) : (
        <List
          query={folders}
          items={shelves}
          header={unopened.length > 0 && <NewDocuments documents={unopened} />}
          empty={{ icon: 'folder-outline', title: t('documents.empty'), hint: t('documents.emptyHint') }}
          renderItem={(shelf) => <Shelf shelf={shelf} unopened={unopened} />}
          ListFooterComponent={
            shelves.length > 0 ? (
              <Button {...archive} variant="secondary" style={{ marginTop: space.lg }} />
            ) : null
          }
        />
      )}
      {archiving && (
        <ArchiveSheet ownerId={ownerId} folders={folders.data} onClose={() => setArchiving(false)} />
      )}
    </Screen>
  );
}
