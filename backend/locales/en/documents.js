export default {
  errors: {
    recall_not_sender: 'Only the side that sent a document can recall it.',
    archive_empty: 'There are no documents to download here.',
  },
  archive: {
    name: 'Documents',
    index: 'Index',
    superseded: 'superseded',
    columns: {
      date: 'Date',
      property: 'Property',
      docType: 'Type',
      title: 'Title',
      sender: 'Sent by',
      note: 'Note',
      path: 'File',
      sizeBytes: 'Bytes',
      sha256: 'SHA-256',
    },
  },
};
