import { useState } from 'react';
import { View } from 'react-native';
import { DIRECTIONS } from '#common/reportTotals.js';
import { Group, Section } from '../../components/Card';
import { useText } from '../../hooks/useText';
import { useStyles } from './reports.styles';
import { AmountRow, PagedRows } from './Rows';
import { SIDE_TONES } from './TotalsCard';

function CategoryRow({ sum, hasDetails, detailsOf, renderDetail, startOpen }) {
  const styles = useStyles();
  const { t } = useText();
  const [open, setOpen] = useState(startOpen);
  const opens = (hasDetails?.(sum) ?? true) && {
    onPress: () => setOpen(!open),
    icon: open ? 'chevron-up' : 'chevron-down',
    'aria-expanded': open,
  };
  return (
    <View>
      <AmountRow
        title={t(`terms.category.${sum.category}`)}
        amount={sum.amount}
        testID={`category-${sum.category}`}
        {...opens}
      />
      {opens && open && <PagedRows items={detailsOf(sum)} renderItem={renderDetail} style={styles.lines} />}
    </View>
  );
}

/**
 * Income and expense by category. A category opens to `detailsOf(category)`, each drawn by `renderDetail`, unless
 * `hasDetails(category)` is false.
 */
export function CategoryTable({ totals, categories, startOpen = false, ...details }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Section title={t('reports.byCategory')}>
      {DIRECTIONS.map((side) => (
        <Group key={side}>
          <AmountRow
            bold
            title={t(`terms.${side}`)}
            amount={totals[side]}
            tone={SIDE_TONES[side]}
            style={[styles.band, styles[side]]}
          />
          {categories
            .filter(({ direction }) => direction === side)
            .map((sum) => (
              <CategoryRow key={sum.category} sum={sum} startOpen={startOpen} {...details} />
            ))}
        </Group>
      ))}
    </Section>
  );
}
