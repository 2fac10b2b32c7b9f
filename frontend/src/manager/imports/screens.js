import { ImportAnswersScreen } from './ImportAnswersScreen';
import { ImportScreen } from './ImportScreen';

export default {
  Import: { component: ImportScreen, path: 'import' },
  ImportAnswers: { component: ImportAnswersScreen, path: 'import/answers' },
};
