import { savedName } from '#common/files.js';
import { useDocumentFile } from '../../hooks/useFiles';
import { FileStage } from './FileStage';
import { ImageView } from './ImageView';
import { PdfView } from './PdfView';

/** A document's PDF or image, with Save and Share. It fills its parent, and opens offline once it has been seen. */
export function FilePreview({ document }) {
  const { id, title, mime } = document;
  const query = useDocumentFile(document);
  const Viewer = mime === 'application/pdf' ? PdfView : ImageView;
  return (
    <FileStage query={query} source={{ file: query.data, name: savedName(title, mime) }}>
      <Viewer key={id} file={query.data} title={title} />
    </FileStage>
  );
}
