export const FONT_STYLESHEET = '/fonts/pretendard.css';

export const fontStyle = {
  fontFamily: 'Pretendard, system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif',
  // Korean wraps between words, unless one word is wider than its line.
  wordBreak: 'keep-all',
  overflowWrap: 'anywhere',
};
