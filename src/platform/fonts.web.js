const FONT_STYLESHEET = '/fonts/pretendard.css';

export const fontStyle = {
  fontFamily:
    '"Pretendard Variable", system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif',
  // Korean wraps between words, unless one word is wider than its line.
  wordBreak: 'keep-all',
  overflowWrap: 'anywhere',
};

const link = Object.assign(document.createElement('link'), {
  rel: 'stylesheet',
  href: FONT_STYLESHEET,
});

/** Call once a screen is drawn. Reading the font's many ranges sooner would hold back its paint. */
export function addFonts() {
  if (!link.isConnected) document.head.append(link);
}
