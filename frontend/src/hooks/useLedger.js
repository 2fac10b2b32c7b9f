import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shiftMonth } from '#common/calendar.js';
import { indexBy } from '#common/collections.js';
import { publishedSpan } from '#common/reportCoverage.js';
import { unpackReports } from '#common/reportPacking.js';
import { useUser } from '../contexts/SessionContext';
import { fetchLedgerIndex, fetchLedgerYear } from '../services/ledger';

/** The last 24 months, and the 12 before them that their charts and comparisons reach back to. */
const KEPT_MONTHS = 36;

const yearOf = (month) => Number(month.slice(0, 4));

/** The years from one month to another that have any report. */
function yearsBetween(from, to, { first, last }) {
  if (!last) return [];
  const start = Math.max(yearOf(from), yearOf(first));
  const end = Math.min(yearOf(to), yearOf(last));
  return Array.from({ length: Math.max(0, end - start + 1) }, (_, index) => start + index);
}

const yearQuery = (ownerId, year) => ({
  queryKey: ['reports', 'ledger', ownerId ?? null, year],
  queryFn: ({ client, queryKey }) => fetchLedgerYear(ownerId, year, client.getQueryData(queryKey)),
  structuralSharing: false,
  // Events and each connect mark a year stale. Age does not, or choosing a month would make a request.
  staleTime: Infinity,
});

const unpacked = new WeakMap();
function reportsOf(packed) {
  if (!unpacked.has(packed)) unpacked.set(packed, unpackReports(packed));
  return unpacked.get(packed);
}

const withSpan = ({ properties }) => ({ properties, ...publishedSpan(properties) });

/**
 * `{properties, first, last}` of an owner, each property with its rooms. Using it also keeps the recent years on the
 * device. An owner's own id is left out of the keys, so that every screen shares one copy.
 */
export function useLedgerIndex(anyOwnerId) {
  const ownerId = useUser().role === 'manager' ? anyOwnerId : undefined;
  const query = useQuery({
    queryKey: ['reports', 'ledger', ownerId ?? null],
    queryFn: () => fetchLedgerIndex(ownerId),
    select: withSpan,
  });
  const { last } = query.data ?? {};
  const kept = last ? yearsBetween(shiftMonth(last, 1 - KEPT_MONTHS), last, query.data) : [];
  useQueries({ queries: kept.map((year) => ({ ...yearQuery(ownerId, year), notifyOnChangeProps: [] })) });
  return { ownerId, query };
}

/**
 * A query for the ledger between two months: `{properties, reports, requests}`. Years that are not on the device
 * load now. `sources` are the queries that it comes from.
 */
export function useLedger({ ownerId, query }, from, to) {
  const index = query.data;
  const results = useQueries({
    queries: yearsBetween(from, to, index).map((year) => yearQuery(ownerId, year)),
  });
  const waiting = results.find(({ data }) => !data);
  // No screen spans more than two calendar years.
  const [earlier, later] = results.map(({ data }) => data);
  const data = useMemo(() => {
    const years = [earlier, later].filter(Boolean);
    return {
      properties: index.properties,
      reports: years.flatMap(reportsOf),
      requests: indexBy(years.flatMap(({ requests }) => requests)),
    };
  }, [index, earlier, later]);
  return waiting ?? { data, sources: [query, ...results] };
}

/**
 * The ledger for a month, with its chart and comparisons. A month newer than any on the device may just have been
 * published, so it has no data, rather than "No report", while that is being checked or the index says so.
 */
export function useMonthLedger(index, month) {
  const ledger = useLedger(index, shiftMonth(month, -12), month);
  const { data, sources } = ledger;
  if (!data || data.reports.at(-1)?.month >= month) return ledger;
  if (sources.some(({ isFetching }) => isFetching)) return {};
  if (month !== index.query.data.last) return ledger;
  return { ...sources.find(({ isPaused, isError }) => isPaused || isError), data: undefined };
}
