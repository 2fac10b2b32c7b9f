import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { useDocumentSearch } from '../../hooks/useDocuments';
import { useText } from '../../hooks/useText';
import { DocumentRow } from './DocumentRow';

/** Across a company's owners, pass `ownerNames`, a Map by id. `children` go above the results. */
export function SearchResults({ ownerId, q, ownerNames, children }) {
  const { t } = useText();
  const search = useDocumentSearch(ownerId, q);
  return (
    <List
      query={search}
      header={
        (search.partial || children) && (
          <>
            {children}
            <Notice message={search.partial && t('documents.searchOffline')} />
          </>
        )
      }
      empty={{
        icon: 'magnify',
        tone: 'grey',
        title: t('documents.noResults', { q }),
        hint: t(ownerNames ? 'documents.noResultsCompanyHint' : 'documents.noResultsHint'),
      }}
      renderItem={(document) => (
        <DocumentRow document={document} q={q} showFolder ownerName={ownerNames?.get(document.ownerId)} />
      )}
    />
  );
}
