import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';
import { FolderScreen } from './FolderScreen';
import { OwnerDocumentsScreen } from './OwnerDocumentsScreen';

export default {
  Documents: { component: DocumentsScreen, path: 'documents' },
  OwnerDocuments: { component: OwnerDocumentsScreen, path: 'owners/:ownerId/documents' },
  Folder: { component: FolderScreen, path: 'folders/:propertyId/:docType' },
  DocumentViewer: { component: DocumentViewerScreen, path: 'documents/:documentId' },
};
