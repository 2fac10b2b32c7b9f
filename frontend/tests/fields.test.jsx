import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, NativeModules } from 'react-native';
import { DateField } from '../src/components/fields/DateField';
import { Segmented } from '../src/components/fields/Segmented';
import { SelectField } from '../src/components/fields/SelectField';
import { StatusFilter } from '../src/features/requests/StatusFilter';
import { ON_IOS, show } from './support/show';

const onChange = jest.fn();
const optionsOf = (...labels) => labels.map((label, value) => ({ label, value }));
const nativeView = (name) =>
  screen.UNSAFE_root.find(({ type }) => typeof type === 'string' && name.test(type));

test('a date comes back from the system’s picker as the day that was chosen', async () => {
  const chosen = new Date(2025, 2, 31, 23, 30);
  await show(<DateField label="Due" value="2025-03-10" onChange={onChange} />);
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: chosen.getTime(),
  });
  await act(() => fireEvent.press(screen.getByLabelText('Due: 10 Mar 2025')));
  if (ON_IOS) {
    const picker = nativeView(/DateTimePicker/);
    expect(picker.props.date).toBe(new Date(2025, 2, 10).getTime());
    act(() => picker.props.onChange({ nativeEvent: { timestamp: chosen.getTime() } }));
    fireEvent.press(screen.getByText('Done'));
  }
  expect(onChange.mock.calls).toEqual([['2025-03-31']]);
});

function chooseSegment(index, label) {
  expect(screen.queryByRole('radio')).toBeNull();
  if (ON_IOS)
    act(() =>
      nativeView(/SegmentedControl/).props.onChange({ nativeEvent: { selectedSegmentIndex: index } }),
    );
  else fireEvent.press(screen.getByText(label));
}

test('short choices use the segmented control', async () => {
  await show(<Segmented label="Scope" options={optionsOf('All', 'Room')} value={0} onChange={onChange} />);
  chooseSegment(1, 'Room');
  expect(onChange.mock.calls).toEqual([[1]]);
});

test('so do the statuses of requests, with their counts', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 440, fontScale: 1 } });
  const counts = { pending: 2, approved: 1, rejected: 3, withdrawn: 0 };
  await show(<StatusFilter value="pending" counts={counts} onChange={onChange} />);
  chooseSegment(2, 'Rejected 3');
  expect(onChange.mock.calls).toEqual([['rejected']]);
  act(() => Dimensions.set({ window }));
});

test('choices too long for it become chips', async () => {
  const long = 'A choice with a name far too long for half a screen';
  await show(<Segmented label="Scope" options={optionsOf('All', long)} value={0} onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name: long }));
  expect(onChange.mock.calls).toEqual([[1]]);
});

test('a short list opens a sheet on iOS and the system’s list on Android', async () => {
  await show(<SelectField label="Room" options={optionsOf('101', '102')} onChange={onChange} />);
  if (ON_IOS) {
    fireEvent.press(screen.getByLabelText('Room: Choose'));
    fireEvent.press(screen.getByText('102'));
  } else {
    // The placeholder takes the first place.
    act(() => nativeView(/Picker/).props.onSelect({ nativeEvent: { position: 2 } }));
  }
  expect(onChange.mock.calls).toEqual([[1]]);
});
