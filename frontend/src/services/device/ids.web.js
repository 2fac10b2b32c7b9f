export { v7 as newClientId } from 'uuid';
