import { useCallback, useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { DOCUMENT_MIMES } from '#common/limits.js';
import { useConfirm } from '../contexts/DialogContext';
import { chooseFiles, chooseFromCamera, chooseFromGallery, deniedSources } from '../services/device/pickers';
import { checkPicked } from '../services/pickedFiles';
import { showError } from './useAction';
import { useText } from './useText';

// Systems disagree on what a CSV file's type is.
const SPREADSHEET_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const chooseAs = async (purpose, options) =>
  (await chooseFiles(options)).map((file) => ({ ...file, purpose }));

/**
 * Each pick resolves to the accepted files, `{id, uri, blob (web), name, mime, size, purpose, width?, height?,
 * durationSec?}`, and shows why any other was refused. `busy` is true meanwhile.
 */
export function useFilePicker() {
  const { t } = useText();
  const confirm = useConfirm();
  const [denied, setDenied] = useState({ camera: false, library: false });
  const [busy, setBusy] = useState(false);
  const readPermissions = useCallback(() => deniedSources().then(setDenied), []);

  useEffect(() => {
    readPermissions();
    const foreground = AppState.addEventListener('change', readPermissions);
    return () => foreground.remove();
  }, [readPermissions]);

  async function pick(choosing) {
    setBusy(true);
    try {
      const { accepted, problems } = await checkPicked(await choosing);
      const reasons = problems.map(({ name, code, limit }) =>
        t('files.refused', { name, reason: t(`errors.${code}`, { limit }) }),
      );
      if (reasons.length === 0) return accepted;
      if (accepted.length === 0) {
        showError({ message: reasons.slice(0, 3).join('\n') });
        return [];
      }
      // A toast would vanish with the sheet that the accepted files close.
      const goesOn = await confirm({
        title: t('files.someRefused'),
        message: reasons.join('\n'),
        confirmLabel: t('files.attachRest'),
      });
      return goesOn ? accepted : [];
    } catch {
      showError({ message: t('files.pickFailed') });
      return [];
    } finally {
      setBusy(false);
      readPermissions();
    }
  }

  return {
    busy,
    denied,
    openSettings: () => Linking.openSettings(),
    pickDocuments: ({ multiple = false } = {}) =>
      pick(chooseAs('document', { types: DOCUMENT_MIMES, multiple })),
    pickSpreadsheet: () => pick(chooseAs('spreadsheet', { types: SPREADSHEET_TYPES, multiple: false })),
    pickMedia: () => pick(chooseFromGallery()),
    takePhoto: () => pick(chooseFromCamera()),
  };
}
