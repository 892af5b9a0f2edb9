import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from '../../components/ui/DateInput';
import { event } from './standIn/records.js';
import { server } from './standIn/standInServer.js';
import { launchApp, pressControl, renderWithProviders } from './support/app.js';

// A picker displays a Date in its `timeZoneName`, which defaults to the phone's zone.
function getDisplayedTime({ value, timeZoneName }) {
  return value.toLocaleString('sv', { timeZone: timeZoneName }).replace(' ', 'T').slice(0, 16);
}

function toPickedDate(pickerProps, wallTime) {
  const shiftMs = Date.parse(`${wallTime}Z`) - Date.parse(`${getDisplayedTime(pickerProps)}Z`);
  return new Date(pickerProps.value.getTime() + shiftMs);
}

const iosPicker = {
  getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
  confirmDate: () => pressControl('Done'),
  async pickDateAndTime(date, time) {
    const spinner = screen.UNSAFE_getByType(DateTimePicker);
    await fireEventAsync(
      spinner,
      'valueChange',
      {},
      toPickedDate(spinner.props, `${date}T${time}`),
    );
    await pressControl('Done');
  },
};

async function confirmAndroidDialog(mode, changeWallTime) {
  const dialogProps = androidPicker.getProps();
  expect(dialogProps.mode).toBe(mode);
  const pickedDate = toPickedDate(dialogProps, changeWallTime(getDisplayedTime(dialogProps)));
  await act(async () => dialogProps.onValueChange({}, pickedDate));
}

const androidPicker = {
  getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
  confirmDate: () => confirmAndroidDialog('date', (wallTime) => wallTime),
  async pickDateAndTime(date, time) {
    await confirmAndroidDialog('date', (wallTime) => date + wallTime.slice(10));
    await confirmAndroidDialog('time', (wallTime) => wallTime.slice(0, 11) + time);
  },
};

const picker = Platform.select({ ios: iosPicker, android: androidPicker });

describe('the start of an event', () => {
  beforeEach(async () => {
    await launchApp(`/manage/event/${event.id}/edit`);
    await pressControl('Starts');
  });

  test('opens at the wall time of the venue', () => {
    expect(getDisplayedTime(picker.getProps())).toBe('2031-07-12T22:00');
  });

  test('is saved as the wall time that was picked', async () => {
    await picker.pickDateAndTime('2031-07-19', '23:30');
    await pressControl('Save event');

    expect(server.listRequests('PATCH /events/:id')).toMatchObject([
      { body: { startsAt: '2031-07-19T23:30', endsAt: '2031-07-20T05:30' } },
    ]);
  });
});

test('an empty date takes its initial value only once that is confirmed', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <DateInput label="Date of birth" value={null} initialValue="2000-01-01" onChange={onChange} />,
  );
  await pressControl('Date of birth');
  expect(onChange).not.toHaveBeenCalled();

  await picker.confirmDate();

  expect(onChange.mock.calls).toEqual([['2000-01-01']]);
});
