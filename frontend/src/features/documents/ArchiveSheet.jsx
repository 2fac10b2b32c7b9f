import { useState } from 'react';
import { isInFolder, shelvesOf } from '#common/folders.js';
import { Facts } from '../../components/Card';
import { SelectField } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { ExportButtons } from '../viewer/ExportButtons';
import { folderPath, placeName } from './folders';
import { YearField } from './YearField';

/** Downloads a ZIP of one `folder`, or of an owner's `folders` narrowed to a property, for one year or all. */
export function ArchiveSheet({ ownerId, folder, folders = [folder], initialYear, onClose }) {
  const { t } = useText();
  const [year, setYear] = useState(initialYear);
  const shelves = shelvesOf(folders);
  const [propertyId, setPropertyId] = useState(folder ? shelves[0].id : null);
  const chosen = folders.filter((each) => isInFolder(each, { propertyId }));
  const empty = !chosen.some(({ years }) => !year || years.includes(year));

  return (
    <Sheet
      title={t('documents.download')}
      onClose={onClose}
      testID="archive-sheet"
      footer={
        <ExportButtons
          signed
          path="/documents/archive"
          params={{ ownerId, propertyId, docType: folder?.docType, year }}
          disabled={empty}
          testID="archive"
        />
      }
    >
      <Text color="secondary">{t('documents.downloadHint')}</Text>
      {folder ? (
        <Facts items={[[t('documents.folder'), folderPath(t, folder)]]} />
      ) : (
        <SelectField
          label={t('documents.property')}
          options={[
            { value: null, label: t('documents.allFolders') },
            ...shelves.map((shelf) => ({ value: shelf.id, label: placeName(t, shelf) })),
          ]}
          value={propertyId}
          onChange={setPropertyId}
          testID="archive-property"
        />
      )}
      <YearField
        folders={chosen}
        value={year}
        onChange={setYear}
        hint={t('documents.yearHint')}
        testID="archive-year"
      />
      <Notice tone="amber" message={empty && t('documents.noneThatYear')} />
    </Sheet>
  );
}
