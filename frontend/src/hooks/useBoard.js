import { useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { fetchBoard, fetchBoardDrafts, fetchWorksheet } from '../services/board';
import { usePagedQuery } from './usePagedQuery';

const withCounts = ({ pages }) => ({ items: pages.flatMap(({ items }) => items), counts: pages[0].counts });

/** `data` is `{items, counts}`. While a search loads, the same month's rows stay, but never another month's. */
export const useBoard = ({ month, q, status }) =>
  usePagedQuery({
    queryKey: ['reports', 'board', month, q, status],
    fetchPage: (cursor) => fetchBoard({ month, q, status, cursor }),
    select: withCounts,
    placeholderData: (data, earlier) => (earlier?.queryKey[2] === month ? data : undefined),
    ...((q || status) && TRANSIENT),
  });

/** Every draft that matches, including those on pages not yet loaded. */
export const useBoardDrafts = ({ month, q }) =>
  useQuery({
    queryKey: ['reports', 'drafts', month, q],
    queryFn: () => fetchBoardDrafts({ month, q }),
    ...TRANSIENT,
  });

const worksheetKey = (propertyId, month) => ['reports', 'worksheet', propertyId, month];

/** Fetched on every visit, since a request's approval changes the quotations on offer. */
export const useWorksheet = (propertyId, month) =>
  useQuery({
    queryKey: worksheetKey(propertyId, month),
    queryFn: () => fetchWorksheet({ propertyId, month }),
    staleTime: 0,
  });

/** Returns a function that shows a report from a write's reply, without waiting for a refetch. */
export function useShowReport() {
  const queryClient = useQueryClient();
  return (report) =>
    queryClient.setQueryData(worksheetKey(report.propertyId, report.month), (sheet) => ({
      ...sheet,
      report,
    }));
}
