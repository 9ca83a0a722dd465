import { Platform, StyleSheet, Text } from 'react-native';

// A day as utils/dateTexts.js words it, with its time and any punctuation or particle beside it.
const ENGLISH_DAY = /(?:[A-Z][a-z]{2}, )?\b\d{1,2} [A-Z][a-z]{2,3} \d{4}/;
const KOREAN_DAY = /\d{4}년 \d+월 \d+일(?: \(.\))?/;
const DATE = new RegExp(
  `(\\(?(?:${ENGLISH_DAY.source}|${KOREAN_DAY.source})(?: \\d\\d:\\d\\d)?\\S*)`,
);

// A browser's text can be copied and searched, so it keeps its plain spaces. Phones have no box.
const asOneWord = (date, key) =>
  Platform.OS === 'web' ? (
    <Text key={key} style={styles.date}>
      {date}
    </Text>
  ) : (
    date.replace(/ /g, '\u00a0')
  );

/** A text's children, in which a date moves to the next line whole. For the screen only. */
export default function wholeDates(text) {
  return text.split(DATE).map((part, index) => (index % 2 ? asOneWord(part, index) : part));
}

const styles = StyleSheet.create({
  // Unlike `nowrap`, it still wraps when large text makes it wider than a line.
  date: Platform.select({ web: { display: 'inline-block' } }),
});
