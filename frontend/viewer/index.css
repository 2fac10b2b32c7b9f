@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* Any other scheme than the app's would make the frame opaque before the page is given its colour. */
:root {
  color-scheme: normal;
}

body {
  margin: 0;
}

#pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

/* The last page scrolls clear of the app's zoom buttons. */
.pdfViewer {
  padding-bottom: 72px;
}

.pdfViewer.removePageBorders .page {
  margin: 0 auto 12px;
}
