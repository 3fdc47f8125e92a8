import { SAMPLE_RATE_HZ } from '@/lib/audio/types';

/** Amplitudes of the harmonics, and the time in which the fundamental falls to 1/e. */
const INSTRUMENTS = {
  piano: { harmonics: [1, 0.5, 0.22, 0.1, 0.05], decayS: 0.7 },
  guitar: { harmonics: [1, 0.7, 0.5, 0.3, 0.22, 0.14, 0.1, 0.06], decayS: 0.4 },
  marimba: { harmonics: [1, 0, 0, 0.35, 0, 0, 0, 0, 0, 0.08], decayS: 0.22 },
  musicBox: { harmonics: [0, 1, 0, 0.2, 0, 0.12, 0, 0.05], decayS: 0.9 },
};

/** Chords in semitones above the key note. */
const PROGRESSIONS = {
  bright: [
    [0, 4, 7],
    [-1, 2, 7],
    [0, 4, 9],
    [0, 5, 9],
  ],
  wistful: [
    [-3, 0, 4],
    [-3, 0, 5],
    [0, 4, 7],
    [-1, 2, 7],
  ],
  calm: [
    [0, 4, 11],
    [0, 5, 9],
    [0, 4, 7],
    [2, 5, 9],
  ],
};

/** Indices into a chord, continued in the next octave. */
const ARPEGGIO = [0, 2, 3, 4, 5, 3, 4, 2];
const RELEASE_S = 1.2;
const ATTACK_S = 0.004;
const NOTE_DURATION_S = 2.5;
const PEAK_LEVEL = 0.5;

export interface Tune {
  instrument: keyof typeof INSTRUMENTS;
  progression: keyof typeof PROGRESSIONS;
  /** A MIDI note number: 60 is middle C. */
  keyNote: number;
  noteIntervalS: number;
}

function synthesizeNote(note: number, instrument: Tune['instrument']): Float32Array {
  const { harmonics, decayS } = INSTRUMENTS[instrument];
  const samples = new Float32Array(NOTE_DURATION_S * SAMPLE_RATE_HZ);
  for (const [index, amplitude] of harmonics.entries()) {
    // A damped sinusoid by recurrence, which is far cheaper than calling sin and exp for each sample.
    const angle = (2 * Math.PI * 440 * 2 ** ((note - 69) / 12) * (index + 1)) / SAMPLE_RATE_HZ;
    const damping = Math.exp(-Math.sqrt(index + 1) / (decayS * SAMPLE_RATE_HZ));
    const feedback = 2 * damping * Math.cos(angle);
    let previous = 0;
    let current = amplitude * Math.sin(angle);
    for (let frame = 0; frame < samples.length; frame += 1) {
      const envelope = Math.min(frame / (ATTACK_S * SAMPLE_RATE_HZ), 1) * (1 - frame / samples.length);
      samples[frame] += current * envelope;
      const next = feedback * current - damping * damping * previous;
      previous = current;
      current = next;
    }
  }
  return samples;
}

/** Interleaved stereo samples of one phrase, which dies away so that it can be repeated. */
export function synthesizeTune({ instrument, progression, keyNote, noteIntervalS }: Tune): Float32Array {
  const chords = PROGRESSIONS[progression];
  const barDurationS = ARPEGGIO.length * noteIntervalS;
  const frameCount = Math.round((chords.length * barDurationS + RELEASE_S) * SAMPLE_RATE_HZ);
  const output = new Float32Array(frameCount * 2);

  function mixNote(samples: Float32Array, startS: number, gain: number, pan: number): void {
    const startFrame = Math.round(startS * SAMPLE_RATE_HZ);
    for (let frame = 0; frame < samples.length && startFrame + frame < frameCount; frame += 1) {
      const fade = Math.min((frameCount - startFrame - frame) / (RELEASE_S * SAMPLE_RATE_HZ), 1);
      output[2 * (startFrame + frame)] += samples[frame] * gain * fade * (1 - pan);
      output[2 * (startFrame + frame) + 1] += samples[frame] * gain * fade * pan;
    }
  }

  for (const [barIndex, chord] of chords.entries()) {
    const barStartS = barIndex * barDurationS;
    const voices = [...chord, ...chord.map((semitones) => semitones + 12)].map((semitones) =>
      synthesizeNote(keyNote + semitones, instrument),
    );
    mixNote(synthesizeNote(keyNote + chord[0] - 12, 'piano'), barStartS, 1.1, 0.5);
    for (const [step, voiceIndex] of ARPEGGIO.entries()) {
      mixNote(
        voices[voiceIndex],
        barStartS + step * noteIntervalS,
        step % 2 ? 0.55 : 0.8,
        0.25 + voiceIndex / 10,
      );
    }
  }
  const peak = output.reduce((largest, sample) => Math.max(largest, Math.abs(sample)), 0);
  return output.map((sample) => (sample * PEAK_LEVEL) / peak);
}
