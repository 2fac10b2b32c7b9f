import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './Import.styles';
import { placeLabel } from './wording';

export function SetAsideList({ preview: { setAside, setAsideCount }, tabs }) {
  const styles = useStyles();
  const { t } = useText();
  const { desk } = useLayout();
  const Box = desk ? Row : Column;
  const unlisted = setAsideCount - setAside.length;
  return (
    <List
      query={{ data: setAside }}
      keyExtractor={(_, index) => String(index)}
      renderItem={(entry) => (
        <Card testID="import-aside">
          <Box gap="xs">
            <Text size="small" bold color="secondary" style={desk && styles.place}>
              {placeLabel(t, entry)}
            </Text>
            <Text style={desk && styles.fill}>{entry.message}</Text>
          </Box>
        </Card>
      )}
      header={
        <>
          {tabs}
          <Notice message={t('imports.setAsideHint')} />
          {unlisted > 0 && <Notice tone="amber" message={t('imports.moreAside', { count: unlisted })} />}
        </>
      }
    />
  );
}
