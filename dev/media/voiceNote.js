/** Describes voiceNote.m4a, a synthesized melody (AAC in MP4). */
export const VOICE_NOTE = {
  durationSec: 6,
  waveform: Array.from({ length: 48 }, (_, index) =>
    Math.round(18 + 72 * Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.23))),
  ),
};
