import { useState } from 'react';
import { GENERAL, isInFolder } from '#common/folders.js';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFolderFiles, useFolders } from '../../hooks/useDocuments';
import { useText } from '../../hooks/useText';
import { ArchiveSheet } from './ArchiveSheet';
import { DocumentRow } from './DocumentRow';
import { YearField } from './YearField';

export function FolderScreen({ route, navigation }) {
  const { ownerId, propertyId, docType, year } = route.params;
  const { t } = useText();
  const [archiving, setArchiving] = useState(false);
  const shelf = useFolders(ownerId).data?.filter((each) => isInFolder(each, { propertyId }));
  const folder = shelf?.find((each) => each.docType === docType);
  const files = useFolderFiles({ ownerId, propertyId, docType, year });
  const cutShort = files.partial && files.data && (year || files.data.length < folder?.count);

  return (
    <Screen
      title={t([`terms.docType.${docType}`, 'app.tabs.documents'])}
      subtitle={propertyId === GENERAL ? t('terms.general') : shelf?.[0]?.propertyName}
      actions={[
        folder && {
          icon: 'folder-download-outline',
          label: t('documents.download'),
          onPress: () => setArchiving(true),
          testID: 'archive',
        },
      ]}
      scroll={false}
    >
      <List
        query={files}
        header={
          <>
            {folder && (
              <Row gap="md" wrap>
                <YearField
                  bare
                  folders={[folder]}
                  value={year}
                  onChange={(chosen) => navigation.setParams({ year: chosen })}
                  style={{ flexGrow: 1 }}
                  testID="folder-year"
                />
                {!year && <Text color="secondary">{t('documents.total', { count: folder.count })}</Text>}
              </Row>
            )}
            <Notice message={Boolean(cutShort) && t('documents.olderOnline')} />
          </>
        }
        empty={{
          icon: 'folder-open-outline',
          title: t(year ? 'documents.noneThatYear' : 'documents.folderEmpty'),
          hint: t('documents.emptyHint'),
        }}
        renderItem={(document) => <DocumentRow document={document} />}
      />
      {archiving && folder && (
        <ArchiveSheet
          ownerId={ownerId}
          folder={folder}
          initialYear={year}
          onClose={() => setArchiving(false)}
        />
      )}
    </Screen>
  );
}
