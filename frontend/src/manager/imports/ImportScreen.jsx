import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFilePicker } from '../../hooks/useFilePicker';
import { uploadImport } from '../../services/imports';
import { closingMonth } from '../parts/closingMonth';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { SavedStep } from './SavedStep';

/** Choose a file, check and answer its preview, save it as drafts. `month` is the one that the board showed. */
export function ImportScreen({ route }) {
  const month = closingMonth(route.params?.month);
  const { pickSpreadsheet } = useFilePicker();
  const [step, setStep] = useState({});
  const upload = useMutation({ mutationFn: uploadImport, onSuccess: (preview) => setStep({ preview }) });

  async function chooseFile() {
    const [file] = await pickSpreadsheet();
    if (!file) return;
    setStep({});
    upload.mutate(file);
  }

  const { preview, outcome } = step;
  if (outcome) return <SavedStep {...{ preview, outcome }} onAnother={chooseFile} />;
  if (!preview) return <FileStep {...{ month, upload }} onChoose={chooseFile} />;
  return (
    <PreviewStep
      {...{ month, preview }}
      onPreview={(next) => setStep({ preview: next })}
      onSaved={(saved) => setStep({ preview, outcome: saved })}
      onAnother={chooseFile}
    />
  );
}
