import { DARK_THEME, LIGHT_THEME, TONES } from './roles';

const SURFACES = ['page', 'card', 'bar', 'inset'];

/** Each text colour, and the backgrounds that the components draw it on. */
const BACKGROUNDS_BY_TEXT_ROLE = {
  text: [...SURFACES, 'border', 'selection'],
  secondaryText: [...SURFACES, 'accentTint'],
  accent: SURFACES,
  danger: SURFACES,
  warningText: ['card'],
  onAccent: ['accent'],
  onDanger: ['danger'],
  onToast: ['toast'],
  onNotice: ['notice'],
};

const TEXT_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT_ROLE).flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => [foreground, background]),
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
];

/** Returns the channels of #RRGGBB or #RRGGBBAA from 0 to 1, composited over white. */
function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return [red, green, blue].map((channel) => channel * alpha + 1 - alpha);
}

/** The relative luminance of WCAG 2. */
function calculateLuminance(color) {
  const [red, green, blue] = parseColor(color).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculateContrast gives the reference ratios of WCAG', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(calculateContrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5:1', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('warning, for large text and bars, on %s has 3:1', (background) => {
    expect(calculateContrast(colors.warning, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(['text', 'secondaryText', 'warning', 'danger'])(
  "%s on Scan's overlay has 4.5:1 over a white camera image",
  (foreground) => {
    const { colors } = DARK_THEME;
    expect(calculateContrast(colors[foreground], colors.cameraOverlay)).toBeGreaterThanOrEqual(4.5);
  },
);
