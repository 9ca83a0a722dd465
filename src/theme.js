export const colors = {
  blue: '#185a9d',
  mint: '#43cea2',
  teal: '#22c1c3',
  yellow: '#ffd200',
  coral: '#ff5e62',
  page: '#f6fdff',
  surface: '#ffffff',
  text: '#222222',
  muted: '#555555',
  onDark: '#ffffff',
  border: '#d9e3ea',
  // The edge of a control, which needs a contrast of 3.
  outline: '#7b8794',
  desk: '#f3f4f6',
  tableHeader: '#4b5563',
  scrim: 'rgba(12, 32, 52, 0.55)',
};

const tone = (fill, onFill, text, wash, icon) => ({ fill, onFill, text, wash, icon });

/** `onFill` is readable on `fill`; `text` on white, on the page and on `wash`. */
export const tones = {
  good: tone(colors.mint, colors.text, '#1d6f55', '#e4f8f1', 'check-circle'),
  attention: tone(colors.yellow, colors.text, '#756000', '#fff8d6', 'alert-triangle'),
  fail: tone(colors.coral, colors.text, '#b3363a', '#ffeded', 'x-circle'),
  action: tone(colors.blue, colors.onDark, colors.blue, '#e6f0fa', 'arrow-right-circle'),
  info: tone(colors.teal, colors.text, '#116d6f', '#e2f7f7', 'info'),
  neutral: tone('#dde3e9', colors.text, colors.muted, colors.desk, 'minus-circle'),
};

export const gradients = {
  header: [colors.teal, colors.mint, colors.blue],
  signIn: [colors.mint, colors.blue],
};

export const certificateInk = {
  navy: '#123f6e',
  gold: '#b38b3a',
  goldText: '#80601f',
  watermark: '#f2ead8',
  quiet: colors.muted,
  paper: colors.surface,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { chip: 8, card: 12, header: 24, pill: 999 };

export const type = {
  caption: { fontSize: 13, lineHeight: 18 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 15, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 24 },
  cardTitle: { fontSize: 18, lineHeight: 25 },
  title: { fontSize: 22, lineHeight: 30 },
  figure: { fontSize: 36, lineHeight: 44 },
};

export const shadow = {
  card: { boxShadow: '0 1px 4px rgba(24, 60, 96, 0.16)' },
  raised: { boxShadow: '0 6px 24px rgba(12, 32, 52, 0.24)' },
};

export const layout = {
  breakpoint: 700,
  detailBreakpoint: 1100,
  detailWidth: 340,
  maxWidth: 1120,
  narrowWidth: 720,
  dialogWidth: 480,
  signInWidth: 400,
  target: 44,
  stripe: 6,
};
