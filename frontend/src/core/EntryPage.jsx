import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { IconTile } from '../components/Icon';
import { Column } from '../components/Layout';
import { Text } from '../components/Text';
import { usePreferences } from '../contexts/PreferencesContext';
import { useText } from '../hooks/useText';
import { space } from '../styles/theme';
import { useStyles } from './EntryPage.styles';

/** The frame of the screens that come before the tabs. */
export function EntryPage({ title, hint, children, below }) {
  const styles = useStyles();
  const { t } = useText();
  const { language, changePreferences } = usePreferences();
  const { top, bottom } = useSafeAreaInsets();
  const other = language === 'ja' ? 'en' : 'ja';
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.xl }}
      >
        <View style={[styles.banner, { paddingTop: top + space.xxl }]}>
          <IconTile name="home-city" size={72} />
          <Text heading aria-level={1} size="figure" color="onBrand" align="center">
            {t('terms.appName')}
          </Text>
          <Text color="onBrand" align="center">
            {t('entry.tagline')}
          </Text>
        </View>
        <Column style={styles.body}>
          <Card style={styles.card}>
            <Text heading size="title">
              {title}
            </Text>
            <Text color="secondary">{hint}</Text>
            {children}
          </Card>
          {below}
          <Button
            variant="plain"
            icon="translate"
            label={t(`app.languages.${other}`)}
            onPress={() => changePreferences({ language: other })}
          />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
