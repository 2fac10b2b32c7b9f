import { unique } from '#common/collections.js';
import { SelectField } from '../../components/fields/SelectField';
import { useText } from '../../hooks/useText';

/** Chooses among the years that `folders` hold, or undefined for all of them. */
export function YearField({ folders, value, onChange, ...props }) {
  const { t } = useText();
  const years = unique([value ?? [], ...folders.map((folder) => folder.years)].flat())
    .sort()
    .reverse();
  return (
    <SelectField
      label={t('documents.year')}
      options={[
        { value: null, label: t('documents.allYears') },
        ...years.map((year) => ({ value: year, label: t('app.year', { year }) })),
      ]}
      value={value}
      onChange={(year) => onChange(year ?? undefined)}
      {...props}
    />
  );
}
