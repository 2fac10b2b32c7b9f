import { BoardScreen } from './BoardScreen';
import { ReportEditorScreen } from './ReportEditorScreen';

export default {
  Reports: { component: BoardScreen, path: 'reports' },
  ReportEditor: { component: ReportEditorScreen, path: 'report-editor/:propertyId/:month' },
};
