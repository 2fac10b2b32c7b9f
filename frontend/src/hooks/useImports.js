import { useQuery } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { fetchBoardDrafts } from '../services/board';
import { fetchImportedReport, fetchRememberedAnswers } from '../services/imports';

export const useImportedReport = (id, position) =>
  useQuery({
    queryKey: ['importedReports', id, position],
    queryFn: () => fetchImportedReport(id, position),
    ...TRANSIENT,
  });

/** Those of an import's `reportIds` that are still drafts, with their totals and versions. */
export const useImportedDrafts = (id, months, reportIds) =>
  useQuery({
    queryKey: ['reports', 'imported', id],
    async queryFn() {
      const saved = new Set(reportIds);
      const drafts = await Promise.all(months.map((month) => fetchBoardDrafts({ month })));
      return drafts.flat().filter((draft) => saved.has(draft.id));
    },
    ...TRANSIENT,
  });

export const useRememberedAnswers = () =>
  useQuery({ queryKey: ['importAnswers'], queryFn: fetchRememberedAnswers, staleTime: 0, ...TRANSIENT });
