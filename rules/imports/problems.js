// Worded here and not in the app, since the workbook of problem rows carries the same words.
import {
  IMPORT_COLUMN_LIMIT,
  IMPORT_MEGABYTE_LIMIT,
  IMPORT_ROW_LIMIT,
  UNPACKED_MEGABYTE_LIMIT,
} from './limits.js';

const ROWS = IMPORT_ROW_LIMIT.toLocaleString('en-US');

const TEXTS = {
  problemHeader: ['Problem', '문제'],

  required: ['A new premises needs a name.', '새 업소에는 업소명이 있어야 합니다.'],
  textTooLong: ['This text is too long.', '내용이 너무 깁니다.'],
  textHasBrokenCharacter: [
    'This text has a character that cannot be stored.',
    '저장할 수 없는 글자가 들어 있습니다.',
  ],
  wrongEncoding: [
    'This text is garbled. Choose another encoding, or type it again.',
    '글자가 깨져 있습니다. 다른 인코딩을 고르거나 다시 입력해 주세요.',
  ],
  invalidBizRegNo: [
    'A registration number has exactly 10 digits.',
    '사업자등록번호는 숫자 10자리여야 합니다.',
  ],
  roundedNumber: [
    'The spreadsheet has rounded this number. Format the column as text and enter it again.',
    '엑셀이 번호를 지수로 바꾸었습니다. 열 서식을 텍스트로 바꾸고 다시 입력해 주세요.',
  ],
  invalidDate: [
    'This is not a date. Write it like 2026-12-20.',
    '날짜가 아닙니다. 2026-12-20처럼 적어 주세요.',
  ],
  ambiguousDate: [
    'The day and the month could be either way round. Write it like 2026-12-20.',
    '월과 일을 구분할 수 없습니다. 2026-12-20처럼 적어 주세요.',
  ],
  dateInFuture: ['This date is in the future.', '아직 오지 않은 날짜입니다.'],
  endBeforeStart: ['The designation ends before it starts.', '종료일이 지정일보다 앞섭니다.'],
  duplicateBizRegNo: [
    'Another open premises, or another row, has this registration number.',
    '영업 중인 다른 업소나 다른 행에 같은 사업자등록번호가 있습니다.',
  ],
  twoNumbers: [
    'Another row gives this licence a different registration number. Keep the right one.',
    '다른 행에 같은 관리번호가 다른 사업자등록번호로 적혀 있습니다. 맞는 행만 남겨 주세요.',
  ],
  anotherOwner: [
    'This premises has another registration number. If it has a new owner, record a handover on its page.',
    '이 업소에는 다른 사업자등록번호가 등록되어 있습니다. 영업자가 바뀌었다면 업소 화면에서 양도·양수를 등록해 주세요.',
  ],
  severalMatches: [
    'Several premises have this name and address. Add the licence or registration number that is stored for this one.',
    '업소명과 주소가 같은 업소가 여럿입니다. 해당 업소에 등록된 관리번호나 사업자등록번호를 적어 주세요.',
  ],

  emptyFile: ['This file has no rows.', '파일에 내용이 없습니다.'],
  noColumns: [
    'No column of names, licence numbers or registration numbers was found. Check the encoding, or choose the columns.',
    '업소명, 관리번호, 사업자등록번호 열을 찾지 못했습니다. 인코딩을 확인하거나 열을 직접 골라 주세요.',
  ],
  unreadableFile: [
    'This file cannot be read. Save it from Excel as .xlsx or CSV, without a password.',
    '읽을 수 없는 파일입니다. 엑셀에서 암호 없이 .xlsx나 CSV로 다시 저장해 주세요.',
  ],
  unknownEncoding: [
    'The encoding of this file is not known. Choose one.',
    '파일의 인코딩을 알 수 없습니다. 인코딩을 골라 주세요.',
  ],
  brokenQuotes: [
    'A quotation mark in row {row} is not closed where its cell ends. Mend it, or save the file again from Excel.',
    '{row}행의 따옴표가 칸 끝에서 닫히지 않았습니다. 고치거나 엑셀에서 다시 저장해 주세요.',
  ],
  extraCells: [
    'This row has more cells than the header. Put a text that has a comma in quotation marks.',
    '머리글보다 칸이 많은 행입니다. 쉼표가 든 내용은 따옴표로 묶어 주세요.',
  ],
  tooManyRows: [
    `A file can have ${ROWS} rows at most. Split it.`,
    `한 파일에 ${ROWS}행까지 가져올 수 있습니다. 파일을 나누어 주세요.`,
  ],
  tooManyColumns: [
    `A file can have ${IMPORT_COLUMN_LIMIT} columns at most.`,
    `한 파일에 ${IMPORT_COLUMN_LIMIT}열까지 가져올 수 있습니다.`,
  ],
  fileTooLarge: [
    `A file can be ${IMPORT_MEGABYTE_LIMIT} MB at most. Split it.`,
    `${IMPORT_MEGABYTE_LIMIT}MB까지 가져올 수 있습니다. 파일을 나누어 주세요.`,
  ],
  workbookTooLarge: [
    `This workbook unpacks to more than ${UNPACKED_MEGABYTE_LIMIT} MB. Save it as CSV, or split it.`,
    `압축을 풀면 ${UNPACKED_MEGABYTE_LIMIT}MB가 넘는 엑셀 파일입니다. CSV로 저장하거나 나누어 주세요.`,
  ],
  tooMuchToRead: [
    'This file holds more than can be read at once. Split it.',
    '한 번에 읽기에는 내용이 너무 많습니다. 파일을 나누어 주세요.',
  ],
};

export const importText = (code, language, { row } = {}) =>
  TEXTS[code][language === 'ko' ? 1 : 0].replace('{row}', row);
