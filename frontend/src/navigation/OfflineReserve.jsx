import { useDeferredValue } from 'react';
import { useUser } from '../contexts/SessionContext';
import { useDocumentSync } from '../hooks/useDocuments';
import { useLedgerIndex } from '../hooks/useLedger';
import { useOwners } from '../hooks/useOwners';
import { useProperties, useProperty } from '../hooks/useProperties';
import { useRequests, useRequestSync } from '../hooks/useRequests';
import { useThreadOf, useThreads } from '../hooks/useThreads';

const PROPERTIES_KEPT = 50;

function PropertyReserve({ id }) {
  // Catching up refetches these, so mounting need not.
  useProperty(id, { refetchOnMount: false, notifyOnChangeProps: [] });
  return null;
}

function OwnerReserve() {
  useThreadOf();
  useRequestSync();
  useLedgerIndex();
  const { data: properties = [] } = useProperties();
  return properties.slice(0, PROPERTIES_KEPT).map(({ id }) => <PropertyReserve key={id} id={id} />);
}

function ManagerReserve() {
  useOwners();
  useThreads();
  useRequests({ status: 'pending' });
  return null;
}

function Reserve() {
  useDocumentSync();
  return useUser().role === 'owner' ? <OwnerReserve /> : <ManagerReserve />;
}

/**
 * Shows nothing. It watches the queries of the main screens, so they stay synced for offline use without being opened.
 * Its requests wait until the first screen has been drawn.
 */
export const OfflineReserve = () => useDeferredValue(true, false) && <Reserve />;
