// iOS freezes if two modals change in one step, so each step must have a turn of its own.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Modal } from 'react-native';
import { FormSheet } from '../src/components/FormSheet';
import { AttachSheet } from '../src/features/viewer/AttachSheet';
import { writeFile } from './support/disk';
import { ON_IOS, show } from './support/show';

jest.useFakeTimers();

const press = (testId) => act(async () => void fireEvent.press(screen.getByTestId(testId)));
const nextTimer = () => act(() => jest.runOnlyPendingTimersAsync());

test('a sheet closes only after the dialog over it has gone', async () => {
  const onClose = jest.fn();
  await show(<FormSheet title="Name" form={{ dirty: true, submit: () => () => {} }} onClose={onClose} />);
  await press('sheet-close');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
  await press('dialog-confirm');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(onClose).toHaveBeenCalledTimes(ON_IOS ? 0 : 1);
  await nextTimer();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the camera goes, then the sheet under it, and then the files are handed on', async () => {
  const steps = [];
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: writeFile('1.jpg', 'photo') }] });
  await show(<AttachSheet onClose={() => steps.push('close')} onFiles={() => steps.push('files')} />);
  await press('attach-camera');
  if (ON_IOS) {
    expect(steps).toEqual([]);
    await nextTimer();
    expect(steps).toEqual(['close']);
    await nextTimer();
  }
  expect(steps).toEqual(['close', 'files']);
});

test('a sheet and the dialog over it turn with the phone', async () => {
  await show(<FormSheet title="Name" form={{ dirty: true, submit: () => () => {} }} onClose={() => {}} />);
  await press('sheet-close');
  const turning = expect.arrayContaining(['portrait', 'landscape']);
  const orientations = screen.UNSAFE_getAllByType(Modal).map(({ props }) => props.supportedOrientations);
  expect(orientations).toEqual([turning, turning]);
});
