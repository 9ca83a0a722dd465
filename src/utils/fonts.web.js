export const FONT_STYLESHEET = '/fonts/pretendard.css';

export const fontStyle = {
  fontFamily:
    '"Pretendard Variable", system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif',
  // Korean wraps between words, unless one word is wider than its line.
  wordBreak: 'keep-all',
  overflowWrap: 'anywhere',
};

/** Added by script, since a stylesheet in the page would hold back the first paint. */
export function addFonts() {
  const link = Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    href: FONT_STYLESHEET,
  });
  document.head.append(link);
}
