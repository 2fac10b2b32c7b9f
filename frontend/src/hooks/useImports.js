import { useQuery } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { fetchImportedReport, fetchRememberedAnswers } from '../services/imports';

export const useImportedReport = (id, position) =>
  useQuery({
    queryKey: ['importedReports', id, position],
    queryFn: () => fetchImportedReport(id, position),
    ...TRANSIENT,
  });

export const useRememberedAnswers = () =>
  useQuery({ queryKey: ['importAnswers'], queryFn: fetchRememberedAnswers, staleTime: 0, ...TRANSIENT });
