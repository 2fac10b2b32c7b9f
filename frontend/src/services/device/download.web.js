import { absoluteUrl, ApiError, failureOf, requestHeaders } from '../api';

const unreachable = () => Promise.reject(new ApiError(0));

export async function downloadBlob(path) {
  const headers = requestHeaders();
  const response = await fetch(absoluteUrl(path), { headers }).catch(unreachable);
  if (!response.ok) throw failureOf(response.status, await response.json().catch(() => null), headers);
  return response.blob().catch(unreachable);
}
