export { mailRequestNotice as run } from '../../services/noticeMail.js';
