import { SHEET_ROW_LIMIT } from '../../rules/exports/formats.js';

// A cell formatted as text stays text when it is edited, too.
const NUMBER_FORMATS = { text: '@', day: 'yyyy-mm-dd', time: 'yyyy-mm-dd hh:mm' };

// XML cannot hold the last two, and a spreadsheet reads `_x0041_` as "A". The library escapes neither.
const UNSAFE = /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi;
const escaped = (character) => `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`;

// A workbook's dates have no zone: the library writes what a Date shows in UTC.
const CELLS = {
  day: (day) => new Date(day),
  time: (time) => new Date(`${time.replace(' ', 'T')}Z`),
  text: (text) => text.replaceAll('\r\n', '\n').replace(UNSAFE, escaped),
};

// A Korean letter is two characters wide.
const widthOf = (header) => header.replace(/[가-힣]/g, '  ').length + 2;

async function* sheetRows(columns, batches, whenWanted) {
  const writers = columns.map(({ kind }) => CELLS[kind]);
  const cellOf = (value, at) => (value !== null && writers[at] ? writers[at](value) : value);
  for await (const rows of batches) {
    for (const parts of rows) yield [].concat(...parts).map(cellOf);
    await whenWanted();
  }
}

/** Yields an xlsx file's bytes. A full sheet is followed by another, under the same header. */
export default async function* workbookFile(sheet, batches, maxRowsPerSheet = SHEET_ROW_LIMIT) {
  const { writeXlsxStream } = await import('hucre/xlsx');
  const columns = sheet.columns.map(({ kind, width, header: headerIn }) => {
    const header = headerIn(sheet.language);
    return { header, width: Math.max(width, widthOf(header)), numFmt: NUMBER_FORMATS[kind] };
  });
  const options = { name: sheet.name, columns, freezePane: { rows: 1 }, maxRowsPerSheet };
  // Node 20's CompressionStream would run 256 MB ahead of a slow reader, so the rows wait instead.
  let wanted;
  const rows = sheetRows(sheet.columns, batches, () => wanted);
  for await (const chunk of writeXlsxStream(rows, options)) {
    let resume;
    wanted = new Promise((resolve) => (resume = resolve));
    try {
      yield chunk;
    } finally {
      resume();
    }
  }
}
