import axios from 'axios';
import { absoluteUrl, api } from './api';
import { uploadFile } from './device/upload';

/** Uploads a picked file, and resolves to its media record. The file's `id` makes a repeat harmless. */
export const uploadMedia = (file, options) =>
  uploadFile(
    '/media',
    file,
    { mime: file.mime, size: String(file.size), purpose: file.purpose, clientId: file.id },
    options,
  );

/** Where a download comes from: its signed `url`, or its `path` with `params` as the query. */
export const pathOf = ({ url, path, params }) => url ?? axios.getUri({ url: path, params });

/** A short-lived address from which a player can stream a video. */
export const fetchVideoUri = async (id) => absoluteUrl((await api.get(`/media/${id}`)).url);
