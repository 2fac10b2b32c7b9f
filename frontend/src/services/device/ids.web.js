// The browser's own randomUUID is missing over plain HTTP, which is how a phone reaches the demo.
export { v4 as newClientId } from 'uuid';
