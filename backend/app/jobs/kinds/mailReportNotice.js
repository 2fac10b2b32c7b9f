export { mailReportNotice as run } from '../../services/noticeMail.js';
