import { createWaveform } from '../../../src/media/waveform';

test('the waveform of a long recording has 64 samples, scaled to the loudest', () => {
  const levels = [...Array(600).fill(0.1), ...Array(600).fill(0.4)];

  expect(createWaveform(levels)).toEqual([...Array(32).fill(25), ...Array(32).fill(100)]);
});
