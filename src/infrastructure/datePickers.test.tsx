import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createMemoryServices } from '../../dev/standIns/createMemoryServices';
import { ServicesContext } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = Date.parse('2027-03-08T12:00:00+09:00');
const MAXIMUM = Date.parse('2027-03-10T23:59:00+09:00');
const SELECTION = new Date('2027-03-05T12:00:00+09:00');
const props = {
  title: 'Date',
  mode: 'date',
  value: VALUE,
  maximum: MAXIMUM,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function renderPicker(picker, language = 'en') {
  const services = createMemoryServices();
  const i18n = createI18n(language);
  return render(picker, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ServicesContext>
    ),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('IosDatePicker', () => {
  const getNativeProps = () => DateTimePicker.mock.lastCall[0];

  it.each([
    ['ja', 'ja_JP@calendar=gregorian'],
    ['en', 'en_GB@calendar=gregorian'],
  ])('shows a Gregorian calendar in Japan time in %s', async (language, locale) => {
    await renderPicker(<IosDatePicker {...props} />, language);

    expect(getNativeProps()).toMatchObject({
      mode: 'date',
      display: 'inline',
      value: new Date(VALUE),
      maximumDate: new Date(MAXIMUM),
      timeZoneName: 'Asia/Tokyo',
      locale,
    });
  });

  it('shows wheels for a time', async () => {
    await renderPicker(<IosDatePicker {...props} mode="time" />);

    expect(getNativeProps()).toMatchObject({ mode: 'time', display: 'spinner' });
  });

  it('confirms the selection on Done', async () => {
    await renderPicker(<IosDatePicker {...props} />);
    await act(() => getNativeProps().onValueChange({}, SELECTION));

    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[SELECTION.getTime()]]);
  });

  it('confirms the maximum when the initial value is later', async () => {
    await renderPicker(<IosDatePicker {...props} value={MAXIMUM + 1} />);

    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(MAXIMUM);
  });

  it('discards the selection on Close', async () => {
    await renderPicker(<IosDatePicker {...props} />);
    await act(() => getNativeProps().onValueChange({}, SELECTION));

    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens the system dialog in Japan time', async () => {
    await renderPicker(<AndroidDatePicker {...props} />);

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: new Date(VALUE),
      maximumDate: new Date(MAXIMUM),
      timeZoneName: 'Asia/Tokyo',
      is24Hour: true,
      positiveButton: { label: 'Done' },
      negativeButton: { label: 'Cancel' },
    });
  });

  it('does not open the dialog again on a render', async () => {
    await renderPicker(<AndroidDatePicker {...props} />);

    await screen.rerender(<AndroidDatePicker {...props} value={VALUE + 60_000} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the selection to the latest onConfirm', async () => {
    const onConfirm = jest.fn();
    await renderPicker(<AndroidDatePicker {...props} />);
    await screen.rerender(<AndroidDatePicker {...props} onConfirm={onConfirm} />);

    getDialogOptions().onValueChange({}, SELECTION);

    expect(onConfirm.mock.calls).toEqual([[SELECTION.getTime()]]);
  });

  it.each(['onDismiss', 'onError'])('cancels on %s', async (eventName) => {
    await renderPicker(<AndroidDatePicker {...props} />);

    getDialogOptions()[eventName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await renderPicker(<AndroidDatePicker {...props} mode="time" />);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
