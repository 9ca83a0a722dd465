/** The dates on the screen, and the texts whose date lies on two lines. */
export const datesShown = (page) =>
  page.evaluate(() => {
    // Not those under the trend, which are written on two lines.
    const DAY = /\d{1,2}[^\S\n][A-Z][a-z]{2,3}[^\S\n]\d{4}|\d{4}년[^\S\n]\d+월[^\S\n]\d+일/g;
    const found = { dates: [], broken: [] };
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (!node.parentElement.checkVisibility()) continue;
      for (const { 0: date, index } of node.data.matchAll(DAY)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + date.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        found.dates.push(date);
        if (lines.size > 1) found.broken.push(node.data);
      }
    }
    return found;
  });
