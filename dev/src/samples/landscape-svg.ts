import { createSeededRandom, type RandomInRange } from './seeded-random';

const CANVAS_SIZE = 1000;

interface Palette {
  sky: readonly [zenith: string, horizon: string];
  sun: string;
  /** From the farthest ridge to the nearest. */
  ridges: readonly [string, string, string, string];
  isNight?: boolean;
}

const PALETTES: readonly [Palette, ...Palette[]] = [
  {
    sky: ['#3f8fd6', '#d9f0fb'],
    sun: '#fffbe6',
    ridges: ['#9dc1dd', '#6f9fb5', '#4f8a62', '#24543a'],
  },
  {
    sky: ['#4a3b8f', '#ffb36b'],
    sun: '#fff1c2',
    ridges: ['#d9808a', '#a05680', '#5f3a6b', '#2b2144'],
  },
  {
    sky: ['#79b8e0', '#fdebc8'],
    sun: '#ffffff',
    ridges: ['#e8bd8b', '#dc9a5b', '#c2703a', '#7e3f22'],
  },
  {
    sky: ['#081433', '#2c5a8c'],
    sun: '#f2f5ff',
    ridges: ['#2a4b78', '#1d375e', '#122542', '#08121f'],
    isNight: true,
  },
  {
    sky: ['#7fd0cf', '#f6f9dc'],
    sun: '#fffef2',
    ridges: ['#b2d8b8', '#83bd83', '#55a058', '#22603a'],
  },
  {
    sky: ['#e9808f', '#ffe3b8'],
    sun: '#fffaf0',
    ridges: ['#efb0a8', '#c98a9c', '#84648f', '#3c3a63'],
  },
  {
    sky: ['#8fb4dc', '#f3f7fc'],
    sun: '#ffffff',
    ridges: ['#dce7f4', '#b4c8e2', '#7e9bc0', '#2d4a63'],
  },
];

function drawRidge(
  random: RandomInRange,
  baseline: number,
  amplitude: number,
  fill: string,
): string {
  const waves = [1, 2.3, 5.1, 11, 23].map((frequency) => ({ frequency, phase: random(0, 7) }));
  const points = Array.from({ length: 101 }, (_, step) => {
    const height = waves.reduce(
      (sum, { frequency, phase }) =>
        sum + (1 - 2 * Math.abs(Math.sin((step * frequency) / 30 + phase))) / frequency,
      0,
    );
    return `${step * 10},${(baseline - height * amplitude).toFixed(1)}`;
  });
  return `<polygon points="0,1000 ${points.join(' ')} 1000,1000" fill="${fill}"/>`;
}

function drawStar(random: RandomInRange): string {
  return `<circle cx="${random(0, 1000)}" cy="${random(0, 520)}" r="${random(0.6, 2)}" fill="#fff" opacity="${random(0.4, 1)}"/>`;
}

function drawCloud(random: RandomInRange): string {
  const transform = `translate(${random(0, 1000)} ${random(150, 380)}) scale(${random(0.5, 1.2)})`;
  return `<path transform="${transform}" d="M-90 0a24 24 0 0 1 30-26a40 40 0 0 1 72-14a30 30 0 0 1 48 16a22 22 0 0 1 28 24z" fill="#fff" opacity="${random(0.3, 0.7)}"/>`;
}

function drawPine(random: RandomInRange, fill: string): string {
  const transform = `translate(${random(0, 1000)} ${random(900, 930)}) scale(${random(0.6, 1.7)})`;
  return `<path transform="${transform}" d="M0-150l20 44h-10l24 44h-13l27 50h-96l27-50h-13l24-44h-10z" fill="${fill}"/>`;
}

function drawLake(random: RandomInRange, palette: Palette, sunX: number): string {
  const ripples = Array.from({ length: 14 }, (_, row) => {
    const width = random(30, 150);
    return `<rect x="${sunX - width / 2 + random(-18, 18)}" y="${662 + row * 13}" width="${width}" height="3" rx="2" fill="${palette.sun}" opacity="0.55"/>`;
  });
  const boat = `<g transform="translate(${random(250, 750)} ${random(720, 790)})"><path d="M0-86v78h44zM-6-70v62h-32z" fill="#fff"/><path d="M-46 0h96l-18 16h-62z" fill="${palette.ridges[3]}"/></g>`;
  return `<rect y="650" width="1000" height="350" fill="url(#water)"/>${ripples.join('')}${boat}`;
}

function drawForest(random: RandomInRange, palette: Palette): string {
  const [, , middleFill, nearFill] = palette.ridges;
  const pines = Array.from({ length: Math.round(random(3, 22)) }, () => drawPine(random, nearFill));
  return (
    drawRidge(random, 700, 45, middleFill) + pines.join('') + drawRidge(random, 840, 22, nearFill)
  );
}

/** Draws a different mountain scene for each seed. */
export function drawLandscapeSvg(seed: number, width: number, height: number): string {
  const random = createSeededRandom(seed);
  const palette = PALETTES[seed % PALETTES.length] ?? PALETTES[0];
  const [zenith, horizon] = palette.sky;
  const sun = { x: random(220, 780), y: random(250, 400) };
  const skyDetails = palette.isNight
    ? Array.from({ length: 120 }, () => drawStar(random))
    : Array.from({ length: 4 }, () => drawCloud(random));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${zenith}"/><stop offset="0.6" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${horizon}"/><stop offset="0.8" stop-color="${zenith}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${palette.sun}" stop-opacity="0.7"/><stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/></radialGradient>
    <rect width="1000" height="1000" fill="url(#sky)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="190" fill="url(#glow)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="${random(34, 58)}" fill="${palette.sun}"/>
    ${skyDetails.join('')}
    ${drawRidge(random, 480, random(50, 105), palette.ridges[0])}
    ${drawRidge(random, 580, random(35, 65), palette.ridges[1])}
    ${random(0, 1) < 0.4 ? drawLake(random, palette, sun.x) : drawForest(random, palette)}
  </svg>`;
}
