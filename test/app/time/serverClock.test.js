import { createServerClock } from '../../../src/time/createServerClock';
import { createTicker } from '../../../src/time/createTicker';
import { DAY_MS, MINUTE_MS } from '../../../src/time/durations';

const SERVER_TIME_MS = Date.parse('2027-01-10T12:00:00Z');

beforeEach(() => jest.setSystemTime(SERVER_TIME_MS - DAY_MS));

describe('server clock', () => {
  test('adds half of the round trip to the server time', () => {
    const clock = createServerClock();

    clock.addSample(SERVER_TIME_MS, 200);

    expect(clock.getNow()).toBe(SERVER_TIME_MS + 100);
  });

  test('keeps the sample with the shortest round trip', () => {
    const clock = createServerClock();
    clock.addSample(SERVER_TIME_MS, 20);

    clock.addSample(SERVER_TIME_MS, 3000);

    expect(clock.getNow()).toBe(SERVER_TIME_MS + 10);
  });

  test('takes a slow sample that contradicts its estimate', () => {
    const clock = createServerClock();
    clock.addSample(SERVER_TIME_MS, 20);

    clock.addSample(SERVER_TIME_MS + MINUTE_MS, 3000);

    expect(clock.getNow()).toBe(SERVER_TIME_MS + MINUTE_MS + 1500);
  });

  test('does not move when the device clock changes', () => {
    const clock = createServerClock();
    clock.addSample(SERVER_TIME_MS, 0);

    jest.setSystemTime(SERVER_TIME_MS + DAY_MS);

    expect(clock.getNow()).toBe(SERVER_TIME_MS);
    expect(clock.getOffsetMs()).toBe(-DAY_MS);
  });
});

describe('ticker', () => {
  test('ticks on whole seconds of server time', () => {
    const clock = createServerClock();
    clock.addSample(SERVER_TIME_MS + 300, 0);
    const tickTimes = [];
    createTicker(clock).subscribe(() => tickTimes.push(clock.getNow()));

    jest.advanceTimersByTime(2000);

    expect(tickTimes).toEqual([SERVER_TIME_MS + 1000, SERVER_TIME_MS + 2000]);
  });

  test('serves all listeners with one timer', () => {
    const ticker = createTicker(createServerClock());

    ticker.subscribe(jest.fn());
    ticker.subscribe(jest.fn());

    expect(jest.getTimerCount()).toBe(1);
  });

  test('has no timer while it is inactive', () => {
    const ticker = createTicker(createServerClock());
    ticker.subscribe(jest.fn());

    ticker.setActive(false);

    expect(jest.getTimerCount()).toBe(0);
  });
});
