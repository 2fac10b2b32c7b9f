import { MINUTE } from '#common/calendar.js';
import { ApiError } from '../services/api';

/** An upload may take any time, but one that stops moving is on a dead connection. */
const STALLED_AFTER = 2 * MINUTE;

/**
 * Makes `deliver(item, {controller, report})`, which uploads an outbox item's files and then hands it to
 * its kind's sender. `report` takes changes to the item: `progress`, and the `mediaIds` so far, which
 * spare a later try from uploading them again.
 */
export function createDelivery({ files, upload, senders }) {
  async function uploadOne(file, controller, report) {
    let timer = null;
    function onProgress(part) {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), STALLED_AFTER);
      report(part);
    }
    try {
      onProgress(0);
      return (await upload(await files.open(file), { signal: controller.signal, onProgress })).id;
    } finally {
      clearTimeout(timer);
    }
  }

  return async function deliver(item, { controller, report }) {
    let { mediaIds = [] } = item;
    for (const file of item.files.slice(mediaIds.length)) {
      const done = mediaIds.length;
      const reportPart = (part) => report({ progress: (done + part) / item.files.length });
      mediaIds = [...mediaIds, await uploadOne(file, controller, reportPart)];
      report({ mediaIds });
    }
    if (controller.signal.aborted) throw new ApiError(0);
    await senders[item.kind](item, { mediaIds, signal: controller.signal });
  };
}
