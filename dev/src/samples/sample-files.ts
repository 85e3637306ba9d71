import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import dayjs from 'dayjs';
import { writeSampleGallery } from './sample-gallery';
import { renderSampleMelody } from './sample-melody';

const PRIVATE_DOCUMENTS = {
  'Documents/Packing list.md':
    '# Packing list\n\n- Passports\n- Walking boots\n- Rain jackets\n- Chargers\n- Swimming things\n',
  'Documents/Meter readings.csv':
    'month,electricity_kwh,water_m3\nOctober,212,9\nNovember,248,8\nDecember,291,10\n',
  'Documents/House/Paint colours.txt':
    'Kitchen: chalk white, eggshell\nHall: sage green, matt\nLoft: bare pine, oiled\n',
  'Notes.txt': 'Service the boiler in March.\nThe spare key is with the neighbours.\n',
};

const SHARED_DOCUMENTS = {
  'Recipes/Pancakes.md':
    '# Pancakes\n\nWhisk 2 eggs, 300 ml of milk and 120 g of flour. Rest for 20 minutes, then fry thinly.\n',
  'Recipes/Tomato soup.md':
    '# Tomato soup\n\nRoast 1 kg of tomatoes with an onion. Blend with 500 ml of stock.\n',
  'Shopping list.txt': 'Oats\nApples\nCoffee\nWashing-up liquid\n',
};

async function writeFiles(
  rootDirectory: string,
  files: Record<string, string | Uint8Array>,
): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = join(rootDirectory, relativePath);
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

function formatDayBeforeToday(dayCount: number): string {
  return dayjs().subtract(dayCount, 'day').format('YYYY-MM-DD');
}

export async function writePrivateSamples(directory: string): Promise<void> {
  await writeFiles(directory, {
    ...PRIVATE_DOCUMENTS,
    'Music/Music box.wav': renderSampleMelody(),
  });
  await writeSampleGallery(join(directory, 'Photos', 'Trips'), {
    photoCount: 45,
    firstSeed: 100,
    newestDay: formatDayBeforeToday(12),
    intervalDays: 23,
    longEdgePixels: 1600,
  });
}

export async function writeSharedSamples(directory: string): Promise<void> {
  await writeFiles(directory, SHARED_DOCUMENTS);
  await writeSampleGallery(join(directory, 'Lake holiday'), {
    photoCount: 10,
    firstSeed: 200,
    newestDay: formatDayBeforeToday(150),
    intervalDays: 1,
    longEdgePixels: 1600,
  });
}
