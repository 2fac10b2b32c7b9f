import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { useLayout } from '../../hooks/useLayout';
import { useOwnerName } from '../../hooks/useOwners';
import { useText } from '../../hooks/useText';

/** A report screen's frame. `children` gets the owner's index, once there is a report to show. */
export function LedgerScreen({ index, subtitle, children, ...screen }) {
  const { t } = useText();
  const { desk, cramped } = useLayout();
  const subtitles = [useOwnerName(index.ownerId), !cramped && subtitle].filter(Boolean);
  return (
    <Screen wide={desk} subtitle={subtitles.join(' / ')} {...screen}>
      <Loaded query={index.query}>
        {(data) =>
          data.last ? (
            children(data)
          ) : (
            <EmptyState icon="chart-bar" title={t('reports.empty')} hint={t('reports.emptyHint')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** Side by side at a desk, and one after the other on a phone. */
export function TwoColumns({ first, second }) {
  const { desk } = useLayout();
  const Frame = desk ? Row : Column;
  return (
    <Frame gap="xl" {...(desk && { align: 'flex-start' })}>
      <Column gap="xl" grow={desk}>
        {first}
      </Column>
      <Column gap="xl" grow={desk}>
        {second}
      </Column>
    </Frame>
  );
}
