export { mailReportNotice as run } from '../../services/notices/noticeMail.js';
