import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { matchesSearch, searchTextOf } from '#common/text.js';
import { Group, ListRow } from '../../components/Card';
import { SearchField } from '../../components/fields/TextField';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useUnopenedDocuments } from '../../hooks/useDocuments';
import { useOwners } from '../../hooks/useOwners';
import { useSearch } from '../../hooks/useSearch';
import { useText } from '../../hooks/useText';
import { NewDocuments } from './NewDocuments';
import { SearchResults } from './SearchResults';
import { NewCount } from './Shelf';

/** Matching owners share the screen with matching titles. */
const OWNERS_IN_SEARCH = 8;

function OwnerRow({ owner, unopened }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="folder-account-outline"
      title={owner.displayName}
      trailing={<NewCount documents={unopened.filter(({ ownerId }) => ownerId === owner.id)} />}
      onPress={() => navigation.navigate('OwnerDocuments', { ownerId: owner.id })}
      testID={`documents-of-${owner.id}`}
    />
  );
}

/** A manager's tab: each owner's folders, what owners have just sent, and a search of every title. */
export function CompanyDocumentsScreen() {
  const { t } = useText();
  const { q, field } = useSearch();
  const owners = useOwners();
  const ownerNames = useMemo(
    () => new Map(owners.data?.map(({ id, displayName }) => [id, displayName])),
    [owners.data],
  );
  const unopened = useUnopenedDocuments();
  const named = (owners.data ?? []).filter(
    ({ displayName }) => q && matchesSearch(searchTextOf(displayName), q),
  );
  const rowOf = (owner) => <OwnerRow key={owner.id} owner={owner} unopened={unopened} />;

  return (
    <Screen
      title={t('app.tabs.documents')}
      toolbar={<SearchField label={t('documents.searchCompany')} {...field} />}
      scroll={false}
    >
      {q ? (
        <SearchResults q={q} ownerNames={ownerNames}>
          {named.length > 0 && <Group>{named.slice(0, OWNERS_IN_SEARCH).map(rowOf)}</Group>}
        </SearchResults>
      ) : (
        <List
          query={owners}
          header={
            ownerNames.size > 0 && (
              <>
                {unopened.length > 0 && <NewDocuments documents={unopened} ownerNames={ownerNames} />}
                <Text heading size="heading">
                  {t('documents.byOwner')}
                </Text>
              </>
            )
          }
          empty={{ icon: 'folder-outline', title: t('documents.empty'), hint: t('documents.noOwnersHint') }}
          renderItem={(owner) => <Group>{rowOf(owner)}</Group>}
        />
      )}
    </Screen>
  );
}
