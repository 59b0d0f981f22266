import { COLOR_SCALES } from './scales';

const { white, black, sage, slate, green, orange, red, blue, translucent } = COLOR_SCALES;

const LIGHT_COLORS = {
  page: sage[50],
  card: white,
  bar: white,
  inset: sage[100],
  border: sage[200],
  strongBorder: sage[400],
  text: sage[950],
  secondaryText: sage[600],
  accent: green[700],
  onAccent: white,
  accentTint: green[100],
  chartBar: green[200],
  selection: green[200],
  /** For large text and bars only; small text uses `warningText`. */
  warning: orange[600],
  warningText: orange[800],
  warningTint: orange[100],
  danger: red[700],
  onDanger: white,
  dangerTint: red[100],
  info: blue[700],
  infoTint: blue[100],
  toast: sage[950],
  onToast: sage[75],
  switchThumb: white,
  shadow: translucent.black18,
  scrim: translucent.black45,
  cameraOverlay: translucent.slate92,
  notice: white,
  onNotice: black,
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    page: slate[950],
    card: slate[800],
    bar: slate[900],
    inset: slate[950],
    border: slate[700],
    strongBorder: slate[500],
    text: sage[75],
    secondaryText: slate[300],
    accent: green[400],
    onAccent: green[950],
    accentTint: green[900],
    chartBar: green[800],
    selection: green[800],
    warning: orange[400],
    warningText: orange[400],
    warningTint: orange[950],
    danger: red[400],
    onDanger: red[950],
    dangerTint: red[950],
    info: blue[300],
    infoTint: blue[950],
    toast: sage[75],
    onToast: sage[950],
    shadow: translucent.black45,
    scrim: translucent.black65,
  },
};

/** The foreground and background of badges, icon tiles and banners. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
