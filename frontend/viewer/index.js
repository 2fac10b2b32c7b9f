// The page that draws a PDF, inside a WebView or a sandboxed iframe. It can reach no network and no storage.
// The app sends `chunk` (base64) until the file is whole, then `open`, and later `password` and `zoom`.
// The page sends `ready`, `password`, `page` and `failed`.
import { AnnotationMode, getDocument, PasswordResponses } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Imported, the worker runs in the page, which then needs no second script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { bytesOf, EMBEDDED } from './resources.js';
import { makeZoomable } from './zoom.js';

/** Phones draw nothing on a much larger canvas. Zoomed in, pdf.js adds a sharp one for the part in view. */
const MAX_CANVAS_PIXELS = 5_000_000;

const container = document.querySelector('#pages');
const eventBus = new EventBus();
const linkService = Object.assign(new PDFLinkService({ eventBus }), { externalLinkEnabled: false });
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  enableAutoLinking: false,
  removePageBorders: true,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
});
linkService.setViewer(viewer);
const zoom = makeZoomable(viewer, container);

function tell(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

const tellPage = () => tell({ type: 'page', page: viewer.currentPageNumber, pages: viewer.pagesCount });
eventBus.on('pagechanging', tellPage);
eventBus.on('pagesinit', () => {
  zoom.fit();
  tellPage();
});

const chunks = [];
let answerPassword;

const COMMANDS = {
  chunk: ({ base64 }) => chunks.push(bytesOf(base64)),
  password: ({ password }) => answerPassword(password),
  zoom: ({ factor }) => zoom.by(factor),

  async open({ title, background }) {
    document.title = container.ariaLabel = title;
    document.body.style.background = background;
    try {
      const data = await new Blob(chunks.splice(0)).arrayBuffer();
      const loading = getDocument({ data, isEvalSupported: false, ...EMBEDDED });
      loading.onPassword = (answer, reason) => {
        answerPassword = answer;
        tell({ type: 'password', wrong: reason === PasswordResponses.INCORRECT_PASSWORD });
      };
      const pdf = await loading.promise;
      linkService.setDocument(pdf);
      viewer.setDocument(pdf);
      await viewer.firstPagePromise;
    } catch {
      tell({ type: 'failed' });
    }
  },
};

// Android's WebView sends to the document and the others to the window. Capturing hears both.
window.addEventListener(
  'message',
  ({ data }) => {
    const command = JSON.parse(data);
    COMMANDS[command.type](command);
  },
  { capture: true },
);
window.addEventListener('load', () => tell({ type: 'ready' }));
