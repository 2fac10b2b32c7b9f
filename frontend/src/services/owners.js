import { getAll } from './api';

export const fetchOwners = () => getAll('/owners');
