import { MAX_WAVEFORM_LEVEL, MAX_WAVEFORM_SAMPLE_COUNT } from '../../functions/shared/limits.js';

/** Returns `sampleCount` values, each the mean of its share of `values`. */
export const resampleLevels = (values, sampleCount) =>
  Array.from({ length: sampleCount }, (_, index) => {
    const startIndex = Math.floor((index * values.length) / sampleCount);
    const endIndex = Math.floor(((index + 1) * values.length) / sampleCount);
    const bucket = values.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return bucket.reduce((sum, value) => sum + value, 0) / (bucket.length || 1);
  });

/** Converts microphone `levels` (0 to 1) to a message's waveform, scaled to its loudest sample. */
export const createWaveform = levels => {
  const samples = resampleLevels(levels, Math.min(levels.length, MAX_WAVEFORM_SAMPLE_COUNT));
  const peakLevel = Math.max(...samples) || 1;
  return samples.map(sample => Math.round((sample / peakLevel) * MAX_WAVEFORM_LEVEL));
};
