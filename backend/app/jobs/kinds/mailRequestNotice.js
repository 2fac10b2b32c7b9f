export { mailRequestNotice as run } from '../../services/notices/noticeMail.js';
