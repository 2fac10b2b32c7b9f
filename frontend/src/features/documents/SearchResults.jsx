import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { isBlank } from '#common/text.js';
import { SearchField } from '../../components/fields/TextField';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { useDocumentSearch } from '../../hooks/useDocuments';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { DocumentRow } from './DocumentRow';

/** `field` for a screen's toolbar, and `q`, what it holds once typing pauses; empty at once when it is cleared. */
export function useSearchField(label) {
  const { t } = useText();
  const placeholder = useLayout().cramped ? t('app.search') : label;
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed.trim(), 250);
  return {
    q: isBlank(typed) ? '' : settled,
    field: <SearchField label={label} placeholder={placeholder} value={typed} onChange={setTyped} />,
  };
}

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
