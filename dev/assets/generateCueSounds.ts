// Writes assets/sounds/cue_<name>.wav. Run it with `npx tsx dev/assets/generateCueSounds.ts`.
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {CUE_NAMES, type CueName} from '../../types/adapters/feedback';

const SAMPLE_RATE_HZ = 22050;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE = 44;
const FADE_SECONDS = 0.008;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;

/** A frequency of 0 is silence. */
type Tone = [frequencyHz: number, durationMs: number];

const repeatTones = (count: number, ...tones: Tone[]): Tone[] => Array(count).fill(tones).flat();

/** Cues differ in rhythm and contour. Phone speakers are weak below 400 Hz. */
// prettier-ignore
const TONES_BY_CUE: Record<CueName, Tone[]> = {
  program: [[1319, 110], [0, 40], [1760, 300]],
  preview: [[880, 200]],
  off: [[659, 90], [587, 90], [440, 160]],
  lost: repeatTones(5, [415, 130], [0, 90]),
  call: repeatTones(2, ...repeatTones(4, [1568, 45], [1976, 45]), [0, 160]),
};

function synthesizeTone([frequencyHz, durationMs]: Tone): number[] {
  const durationSeconds = durationMs / 1000;
  return Array.from({length: Math.round(durationSeconds * SAMPLE_RATE_HZ)}, (_, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * seconds;
    const gain = Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS);
    return gain * (Math.sin(phase) + Math.sin(3 * phase) / 5);
  });
}

/** Encodes samples in the range -1 to 1 as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(HEADER_SIZE + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_SIZE, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), HEADER_SIZE + index * BYTES_PER_SAMPLE),
  );
  return file;
}

for (const cueName of CUE_NAMES) {
  writeFileSync(
    join(__dirname, `../../assets/sounds/cue_${cueName}.wav`),
    encodeWav(TONES_BY_CUE[cueName].flatMap(synthesizeTone)),
  );
}
