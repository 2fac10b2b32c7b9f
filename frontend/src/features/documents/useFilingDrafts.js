import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { pick } from '#common/collections.js';
import { suggestFiling } from '#common/filing.js';
import { TRANSIENT } from '../../config/queryClient';
import { useUser } from '../../contexts/SessionContext';
import { useProperties } from '../../hooks/useProperties';
import { useTwins } from '../../hooks/useTwins';
import { fetchSuggestion } from '../../services/documents';
import { uploadMedia } from '../../services/media';

const NONE = [];

/** The upload is not wasted: sending the file later finds it there. */
async function suggestFromText(threadId, file, signal) {
  const { id } = await uploadMedia(file, { signal });
  return fetchSuggestion({ threadId, fileName: file.name, mediaId: id });
}

/** The properties that an owner's documents can be filed under, archived ones included. */
export function useFilingProperties(ownerId) {
  const own = useUser().role === 'owner';
  const { data = NONE, isLoading } = useProperties({
    ownerId: own ? undefined : ownerId,
    includeArchived: true,
  });
  return { properties: data, isLoading };
}

/**
 * For each picked file, `{file, document, twin, reading, change}`. `document` is the title and folder as suggested
 * by the name, then by the PDF's text, and over both whatever the sender has chosen.
 */
export function useFilingDrafts({ ownerId, threadId, files }) {
  const { properties, isLoading } = useFilingProperties(ownerId);
  const [chosen, setChosen] = useState({});
  const byName = useMemo(() => files.map(({ name }) => suggestFiling(name, properties)), [files, properties]);

  const byText = useQueries({
    queries: files.map((file, index) => ({
      queryKey: ['filing', 'text', file.id],
      queryFn: ({ signal }) => suggestFromText(threadId, file, signal),
      enabled: !isLoading && byName[index].open && file.mime === 'application/pdf',
      ...TRANSIENT,
    })),
  });
  const twins = useTwins(ownerId, files);

  const drafts = files.map((file, index) => ({
    file,
    document: pick({ ...byName[index], ...byText[index].data, ...chosen[file.id] }, [
      'title',
      'propertyId',
      'docType',
    ]),
    twin: twins[index].data,
    reading: byText[index].isLoading,
    change: (changes) => setChosen((all) => ({ ...all, [file.id]: { ...all[file.id], ...changes } })),
  }));
  const typed = Object.values(chosen).some(({ title }) => title);
  return { drafts, properties, typed, checking: isLoading || twins.some((twin) => twin.isLoading) };
}
