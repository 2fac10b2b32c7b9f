export { mailDigest as run } from '../../services/notices/noticeMail.js';
