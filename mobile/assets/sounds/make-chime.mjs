// Writes new-order.wav: three rising bell notes and a rest, made to be looped.
// Run with: node mobile/assets/sounds/make-chime.mjs
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const RATE = 11_025;
const SECONDS = 2.4;
/** A major chord, high enough to carry over a kitchen. It starts after a moment of silence. */
const notes = [
  { hertz: 880, start: 0.1 },
  { hertz: 1108.73, start: 0.3 },
  { hertz: 1318.51, start: 0.5 },
];

function bell({ hertz, start }, time) {
  const age = time - start;
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  const loudness = Math.min(1, age / 0.005) * Math.exp(-4.5 * age);
  return loudness * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
}

const wave = Array.from({ length: Math.round(RATE * SECONDS) }, (_, index) =>
  notes.reduce((sum, note) => sum + bell(note, index / RATE), 0),
);
const peak = Math.max(...wave.map(Math.abs));
const samples = Buffer.alloc(wave.length * 2);
wave.forEach((value, index) =>
  samples.writeInt16LE(Math.round((value / peak) * 31_000), index * 2),
);

const header = Buffer.alloc(44);
header.write('RIFF', 0);
header.writeUInt32LE(36 + samples.length, 4);
header.write('WAVEfmt ', 8);
header.writeUInt32LE(16, 16); // the length of the format block
header.writeUInt16LE(1, 20); // PCM
header.writeUInt16LE(1, 22); // mono
header.writeUInt32LE(RATE, 24);
header.writeUInt32LE(RATE * 2, 28); // bytes a second
header.writeUInt16LE(2, 32); // bytes a sample
header.writeUInt16LE(16, 34); // bits a sample
header.write('data', 36);
header.writeUInt32LE(samples.length, 40);

writeFileSync(new URL('new-order.wav', import.meta.url), Buffer.concat([header, samples]));
