// A report in the file that already has a draft either replaces it or adds to it.
import { useState } from 'react';
import { Segmented } from '../../components/fields/Segmented';
import { useText } from '../../hooks/useText';
import { useStyles } from './Import.styles';

const placeOf = ({ propertyId, month }) => `${propertyId} ${month}`;

/** Choices are kept by property and month, so they outlast the new preview that an answer brings. */
export function useDraftModes() {
  const [modes, setModes] = useState({ all: 'replace' });
  const modeOf = (report) => (report.draft ? (modes[placeOf(report)] ?? modes.all) : 'new');
  return {
    mode: modes.all,
    modeOf,
    /** What the draft will come to once saved. */
    totalsOf: (report) => (modeOf(report) === 'add' ? report.draft.totalsIfAdded : report),
    setAll: (all) => setModes({ all }),
    set: (report, mode) => setModes({ ...modes, [placeOf(report)]: mode }),
  };
}

export function ModeField(props) {
  const styles = useStyles();
  const { t } = useText();
  const options = ['replace', 'add'].map((value) => ({ value, label: t(`imports.modes.${value}`) }));
  return (
    <Segmented
      options={options}
      hint={t(`imports.modeHints.${props.value}`)}
      style={styles.choices}
      {...props}
    />
  );
}
