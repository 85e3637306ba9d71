const SAMPLE_RATE = 22_050;
const SAMPLES_PER_NOTE = SAMPLE_RATE / 2;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const SEMITONES = [0, 4, 7, 12, 9, 7, 4, 7, 2, 5, 9, 14, 12, 9, 7, 4, 0, 4, 7, 12, 16, 14, 12, 12];

/** Renders twelve seconds of chimes as a mono 16-bit WAV file. */
export function renderSampleMelody(): Uint8Array {
  const sampleCount = SEMITONES.length * SAMPLES_PER_NOTE;
  const samples = Int16Array.from({ length: sampleCount }, (_, index) => {
    const frequency = 440 * 2 ** ((SEMITONES[Math.floor(index / SAMPLES_PER_NOTE)] ?? 0) / 12);
    const seconds = (index % SAMPLES_PER_NOTE) / SAMPLE_RATE;
    return 9000 * Math.exp(-7 * seconds) * Math.sin(2 * Math.PI * frequency * seconds);
  });
  return Buffer.concat([encodeWavHeader(samples.byteLength), Buffer.from(samples.buffer)]);
}

function encodeWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}
