export { mailDigest as run } from '../../services/noticeMail.js';
