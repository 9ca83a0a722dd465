// The one table of header names. The import reads any of them; the blank workbook and the premises
// export write the first of each language, or the one `written`, so an export imports again.

/** Where a file has several headers of one field, the earlier in its list is taken. */
const HEADERS = {
  name: {
    en: ['Name', 'Premises', 'Premises name', 'Business name', 'Restaurant', 'Restaurant name'],
    ko: ['업소명', '사업장명', '상호', '상호명', '업체명', '음식점명', '영업소명'],
  },
  licenceNo: {
    en: ['Licence number', 'License number', 'Licence no', 'License no', 'Licence', 'License'],
    // 인허가번호 is another numbering than the first two.
    ko: ['관리번호', '허가(신고)번호', '인허가번호'],
  },
  bizRegNo: {
    en: ['Registration number', 'Business registration number', 'Registration no', 'bizRegNo'],
    ko: ['사업자등록번호', '사업자번호'],
  },
  category: {
    en: ['Category', 'Type of business', 'Business type', 'Cuisine'],
    ko: ['업태', '업태구분명', '업태명', '위생업태명', '음식의유형', '업종', '업종명'],
    written: { ko: '업종' },
  },
  address: {
    en: ['Address', 'Road address', 'Street address'],
    ko: [
      ...['도로명주소', '도로명전체주소', '소재지(도로명)', '소재지도로명주소', '주소(도로명)'],
      ...['주소', '소재지', '영업소소재지', '소재지주소'],
    ],
    written: { ko: '주소' },
  },
  lotAddress: {
    en: ['Lot address'],
    ko: ['지번주소', '소재지전체주소', '소재지(지번)', '소재지지번주소', '주소(지번)'],
  },
  phone: {
    en: ['Phone', 'Phone number', 'Telephone', 'Tel'],
    ko: ['전화번호', '소재지전화', '소재지전화번호', '업소전화번호', '연락처', '전화'],
  },
  // Not 행정동, which divides the map another way.
  neighbourhood: {
    en: ['Neighbourhood', 'Neighborhood'],
    ko: ['읍면동', '읍면동명', '법정동', '법정동명', '동', '동명', '동네'],
  },
  status: {
    en: ['Business status', 'Status'],
    ko: ['영업상태', '영업상태명', '상세영업상태명', '영업상태구분'],
  },
  closedOn: {
    en: ['Closed on', 'Closing date', 'Date closed'],
    ko: ['폐업일', '폐업일자'],
  },
  designation: {
    en: ['Designation'],
    ko: ['지정 상태', '지정여부'],
  },
  designatedFrom: {
    en: ['Designated from', 'Designated on', 'Designation date'],
    ko: ['지정일', '지정일자', '최초지정일', '최초지정일자'],
  },
  redesignatedOn: {
    en: ['Renewed on', 'Redesignated on'],
    ko: ['재지정일', '재지정일자'],
  },
  validUntil: {
    en: ['Valid until', 'End date', 'Expiry date'],
    ko: ['지정 종료일', '지정종료일자', '지정만료일', '만료일', '만료일자', '유효기간', '종료일'],
  },
  designationNo: {
    en: ['Designation number', 'Designation no'],
    ko: ['지정번호'],
  },
  revokedOn: {
    en: ['Revoked on'],
    ko: ['지정취소일', '지정취소일자'],
  },
};

export const IMPORT_FIELDS = Object.keys(HEADERS);

const DESIGNATION_FIELDS = IMPORT_FIELDS.slice(IMPORT_FIELDS.indexOf('designation'));

/** A register's designation columns are not read. */
export const fieldsRead = (designated) =>
  IMPORT_FIELDS.filter((field) => designated || !DESIGNATION_FIELDS.includes(field));

/** The header that the product itself writes for a field. */
export const headerOf = (field, language) =>
  HEADERS[field].written?.[language] ?? HEADERS[field][language][0];

const foldHeader = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9가-힣]/g, '');

const FOLDED = Object.entries(HEADERS).map(([field, { en, ko }]) => [
  field,
  [...ko, ...en].map(foldHeader),
]);

/** The column, counted from 0, of each field that these headers name. */
export function recogniseColumns(headers) {
  const folded = headers.map(foldHeader);
  const columns = {};
  for (const [field, names] of FOLDED) {
    const name = names.find((candidate) => folded.includes(candidate));
    if (name) columns[field] = folded.indexOf(name);
  }
  return columns;
}

/** "A" for 0 and "AA" for 26, as a spreadsheet shows them. */
export const columnLetters = (index) =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));
