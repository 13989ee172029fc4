/** @jest-environment ./test/app/lockTime/support/ParisEnvironment.cjs */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeDevice } from '../../../dev/fakes/systemFakes.js';
import { MINUTE_MS, SECOND_MS } from '../../../src/time/durations';
import LockTimeSheet from '../../../src/views/lockTime/LockTimeSheet';
import { ROW_HEIGHT } from '../../../src/views/lockTime/useWheelScroll';
import { createTestContext } from '../support/createTestContext';
import { renderInApp } from '../support/renderInApp';

const HIDDEN = { includeHiddenElements: true };

const onConfirm = jest.fn();

const renderPicker = ({
  now = '2027-01-10T18:42:10+01:00',
  lock = { lockDurationSec: 3600 },
  uses24HourClock = true,
} = {}) => {
  jest.useFakeTimers({ now: Date.parse(now) });
  const device = createFakeDevice({ uses24HourClock, timeZone: 'Europe/Paris' });
  renderInApp(
    <LockTimeSheet isOpen lock={lock} onConfirm={onConfirm} onClose={() => {}} />,
    createTestContext({ services: createFakeServices({ device }) }),
  );
};

const getWheel = name => screen.getByRole('adjustable', { name });
const getOption = (wheelName, text) => within(getWheel(wheelName)).getByText(text, HIDDEN);
const pressOption = (wheelName, text) => fireEvent.press(getOption(wheelName, text));
const confirm = () => fireEvent.press(screen.getByRole('button', { name: 'Set lock time' }));
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

const emitScroll = (name, index) =>
  fireEvent.scroll(getWheel(name).findByType(ScrollView), {
    nativeEvent: { contentOffset: { y: index * ROW_HEIGHT } },
  });

const scrollWheel = async (name, index) => {
  const scrollView = getWheel(name).findByType(ScrollView);
  fireEvent(scrollView, 'scrollBeginDrag');
  emitScroll(name, index);
  fireEvent(scrollView, 'scrollEndDrag');
  await advanceTime(SECOND_MS);
};

afterEach(() => {
  jest.useRealTimers();
  onConfirm.mockClear();
});

describe('a duration', () => {
  test.each([
    ['5 min', 300],
    ['12 h', 43200],
    ['48 h', 172800],
  ])('the preset %s locks for %d s', (name, lockDurationSec) => {
    renderPicker();

    fireEvent.press(screen.getByRole('radio', { name }));
    confirm();

    expect(onConfirm).toHaveBeenCalledWith({ lockDurationSec });
  });

  test('the resulting unlock time is shown', () => {
    renderPicker();

    pressOption('Hours', '6 h');
    pressOption('Minutes', '30 min');

    expect(screen.getByText('Unlocks tomorrow at 01:12')).toBeOnTheScreen();
    expect(screen.getByText('in 6h 30m · local time')).toBeOnTheScreen();
  });

  test('a scroll selects the row on which it ends', async () => {
    renderPicker();

    await scrollWheel('Hours', 7);

    expect(getWheel('Hours')).toHaveAccessibilityValue({ text: '7 h' });
  });

  test('a scroll that ends on a disabled row selects the nearest allowed one', async () => {
    renderPicker();

    await scrollWheel('Hours', 49);

    expect(getWheel('Hours')).toHaveAccessibilityValue({ text: '48 h' });
  });

  test('an animation that pauses twice on its way keeps the tapped row selected', async () => {
    renderPicker();
    pressOption('Hours', '7 h');

    emitScroll('Hours', 3);
    await advanceTime(SECOND_MS);
    emitScroll('Hours', 5);
    await advanceTime(SECOND_MS);

    expect(getWheel('Hours')).toHaveAccessibilityValue({ text: '7 h' });
  });

  test('choosing 0 hours raises the minutes to the minimum', () => {
    renderPicker();

    pressOption('Hours', '0 h');

    expect(getWheel('Minutes')).toHaveAccessibilityValue({ text: '5 min' });
  });

  test.each([
    ['increment', '6 min'],
    ['decrement', '5 min'],
  ])('a screen reader’s %s from 5 minutes gives %s', (actionName, text) => {
    renderPicker({ lock: { lockDurationSec: 300 } });

    fireEvent(getWheel('Minutes'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getWheel('Minutes')).toHaveAccessibilityValue({ text });
  });
});

describe('an exact time', () => {
  const openDateAndTime = () => fireEvent.press(screen.getByRole('tab', { name: 'Date and time' }));

  test('times less than 5 minutes away are disabled', () => {
    renderPicker({ lock: { unlockAt: Date.parse('2027-01-10T18:50+01:00') } });

    expect(getOption('Hour', '17')).toBeDisabled();
    expect(getOption('Minute', '47')).toBeDisabled();
    expect(getOption('Minute', '48')).toBeEnabled();
  });

  test('times more than 48 hours away are disabled', () => {
    renderPicker({ lock: { unlockAt: Date.parse('2027-01-12T18:00+01:00') } });

    expect(getOption('Hour', '19')).toBeDisabled();
    expect(getOption('Minute', '43')).toBeDisabled();
    expect(getOption('Minute', '42')).toBeEnabled();
  });

  test('a time that becomes too near is disabled, and the selection moves on', async () => {
    renderPicker({ lock: { unlockAt: Date.parse('2027-01-10T18:48+01:00') } });

    await advanceTime(MINUTE_MS);

    expect(getOption('Minute', '48')).toBeDisabled();
    expect(screen.getByText('Unlocks today at 18:49')).toBeOnTheScreen();
  });

  test('a 12-hour device chooses between AM and PM', () => {
    renderPicker({ uses24HourClock: false });
    openDateAndTime();

    pressOption('Day', 'Tomorrow');
    pressOption('AM or PM', 'AM');
    confirm();

    expect(onConfirm).toHaveBeenCalledWith({ unlockAt: Date.parse('2027-01-11T07:42+01:00') });
  });

  test('08:00 after the clocks go forward is 11 hours after 20:00', () => {
    renderPicker({ now: '2027-03-27T20:00+01:00' });
    openDateAndTime();

    pressOption('Day', 'Tomorrow');
    pressOption('Hour', '08');
    confirm();

    expect(screen.getByText('in 11h · local time')).toBeOnTheScreen();
    expect(onConfirm).toHaveBeenCalledWith({ unlockAt: Date.parse('2027-03-28T06:00Z') });
  });

  test('the hour that daylight saving skips is not offered', () => {
    renderPicker({ now: '2027-03-27T20:00+01:00' });
    openDateAndTime();

    pressOption('Day', 'Tomorrow');

    expect(within(getWheel('Hour')).queryByText('02', HIDDEN)).toBeNull();
  });

  test('both occurrences of a repeated hour can be chosen', () => {
    renderPicker({ now: '2027-10-30T20:00+02:00' });
    openDateAndTime();
    pressOption('Day', 'Tomorrow');

    fireEvent.press(within(getWheel('Hour')).getAllByText('02', HIDDEN)[1]);
    confirm();

    expect(onConfirm).toHaveBeenCalledWith({ unlockAt: Date.parse('2027-10-31T02:00+01:00') });
  });
});
