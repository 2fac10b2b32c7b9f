/** Ids rise with time, which keeps index writes together and breaks ties in order of creation. */
export { v7 as newId } from 'uuid';
