import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { usePhrases } from '../hooks/usePhrases';
import { useText } from '../hooks/useText';
import { Button } from './Button';
import { Card, ListRow } from './Card';
import { IconTile } from './Icon';
import { Column } from './Layout';
import { useStyles } from './States.styles';
import { Text } from './Text';

/** `action` is `{label, onPress}`. */
export function EmptyState({ icon, tone = 'green', title, hint, action, ...props }) {
  return (
    <Column style={[useStyles().state, usePhrases()]} {...props}>
      <IconTile name={icon} tone={tone} size={72} round />
      <Text heading size="heading" align="center">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text color="secondary" align="center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

export function Skeleton({ rows = 4 }) {
  const styles = useStyles();
  const { t } = useText();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <View role="progressbar" aria-label={t('app.loading')} testID="skeleton" style={styles.skeleton}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.row, { opacity }]}>
            <View style={styles.tile} />
            <Column grow gap="sm">
              <View style={[styles.bar, { width: '70%' }]} />
              <View style={[styles.bar, { width: '40%' }]} />
            </Column>
          </Animated.View>
        </Card>
      ))}
      <Text size="small" color="secondary" align="center">
        {t('app.loading')}
      </Text>
    </View>
  );
}

export function LoadFailure({ hint, onRetry }) {
  const { t } = useText();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('app.loadFailed')}
      hint={hint}
      action={{ icon: 'refresh', label: t('app.retry'), onPress: () => onRetry() }}
    />
  );
}

/** A query's data once it has some, even from an earlier sync. Until then a skeleton, or why there is none. */
export function Loaded({ query, rows, children }) {
  const { t } = useText();
  const { data, error, isPaused, isFetching, refetch } = query;
  if (error?.status === 404)
    return <EmptyState icon="file-question-outline" tone="grey" title={t('app.gone')} hint={error.message} />;
  if (data !== undefined) return children(data);
  if (isPaused)
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="grey"
        title={t('app.availableOnline')}
        hint={t('app.availableOnlineHint')}
      />
    );
  if (!error || isFetching) return <Skeleton rows={rows} />;
  return <LoadFailure hint={error.message} onRetry={refetch} />;
}

/** A row in place of a record that is not here yet. One that failed to load is asked for again when tapped. */
export function AbsentRow({ query: { isPaused, isError, isFetching, refetch }, ...row }) {
  const { t } = useText();
  const failed = isError && !isFetching && !isPaused;
  const waiting = t(isPaused ? 'app.availableOnline' : 'app.loading');
  return (
    <ListRow
      tone="grey"
      subtitle={failed ? t('app.tapToRetry') : waiting}
      onPress={failed ? () => refetch() : undefined}
      {...row}
    />
  );
}
