import { ReportsScreen } from './ReportsScreen';
import { YearlyReportScreen } from './YearlyReportScreen';

export default {
  Reports: { component: ReportsScreen, path: 'reports' },
  OwnerReports: { component: ReportsScreen, path: 'owner-reports' },
  YearlyReport: { component: YearlyReportScreen, path: 'yearly-report' },
};
