import { REQUEST_STATUSES } from '#common/enums.js';
import { Segmented } from '../../components/fields/Segmented';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './requests.styles';

const ROOM_FOR_FOUR = 360;

/** All four stay in sight, since a bar that scrolls sideways is easily missed. */
function Tiles({ value, counts, onChange }) {
  const styles = useStyles();
  const { t } = useText();
  const { width, scale } = useLayout();
  return (
    <Row wrap gap="xs" align="stretch" role="radiogroup" aria-label={t('requests.status')}>
      {REQUEST_STATUSES.map((status) => {
        const chosen = status === value;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(status)}
            style={[
              styles.filter,
              width / scale < ROOM_FOR_FOUR && [styles.filterWide, { flexBasis: 130 * scale }],
              chosen && styles.filterChosen,
            ]}
            testID={`filter-${status}`}
          >
            <Text size="small" bold align="center" color={chosen ? 'onBrand' : 'secondary'}>
              {t(`terms.requestStatus.${status}`)}
            </Text>
            <Text size="heading" bold align="center" color={chosen ? 'onBrand' : 'text'}>
              {counts?.[status] ?? '–'}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The four statuses, each with its count. */
export function StatusFilter({ value, counts, onChange }) {
  const { t } = useText();
  const options = REQUEST_STATUSES.map((status) => ({
    value: status,
    label: `${t(`terms.requestStatus.${status}`)} ${counts?.[status] ?? '–'}`,
  }));
  return (
    <Segmented bare label={t('requests.status')} {...{ options, value, onChange }} testID="filter">
      <Tiles {...{ value, counts, onChange }} />
    </Segmented>
  );
}
