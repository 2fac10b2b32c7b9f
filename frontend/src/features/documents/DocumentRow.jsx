import { useNavigation } from '@react-navigation/native';
import { formatBytes } from '#common/format.js';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { usePhrases } from '../../hooks/usePhrases';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/theme';
import { folderPath, TYPE_LOOKS } from './folders';
import { Highlighted } from './Highlighted';

export function DocumentBadges({ document: { isNew, supersededAt } }) {
  const { t } = useText();
  return (
    <>
      {isNew && <Badge tone="red" label={t('documents.new')} testID="document-new" />}
      {Boolean(supersededAt) && <Badge tone="grey" label={t('documents.superseded')} />}
    </>
  );
}

/** A file in a list. Outside its folder, pass `showFolder`, and `ownerName` among several owners. `q` marks a search's words. */
export function DocumentRow({ document, showFolder, ownerName, q }) {
  const navigation = useNavigation();
  const { t, instantDay } = useText();
  const { cramped } = useLayout();
  const { icon, tone } = TYPE_LOOKS[document.docType];
  return (
    <Card
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
      testID="document-row"
    >
      <Row gap="md">
        {!cramped && <IconTile name={icon} tone={tone} size={40} />}
        <Column grow gap="xs">
          <Highlighted bold text={document.title} q={q} style={usePhrases()} />
          {Boolean(document.excerpt) && <Highlighted size="small" text={`…${document.excerpt}…`} q={q} />}
          {showFolder && (
            <Text size="small" color="brandText">
              {folderPath(t, document, ownerName)}
            </Text>
          )}
          <Row wrap gap="xs" style={{ columnGap: space.md }}>
            <DocumentBadges document={document} />
            {[instantDay(document.createdAt), document.senderName, formatBytes(document.sizeBytes)].map(
              (fact, index) => (
                <Text key={index} size="small" color="secondary" style={{ flexShrink: 1 }}>
                  {fact}
                </Text>
              ),
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
