// 솔밭동, 나루동2가, 을지로3가, 가람읍, 한빛면. A leading digit makes it a building: 101동.
const NEIGHBOURHOOD = /^[가-힣][가-힣\d·.]*(동|읍|면|\d가)$/;
const TOWNSHIP = /[읍면]$/;
const BUILDING =
  /^(제?\d+|[가나다라마바사]|에이|비|씨|디|.*(상가|아파트|빌딩|타워|관리|별관|본관)\d*)동$/;

const isNeighbourhood = (word) => NEIGHBOURHOOD.test(word) && !BUILDING.test(word);

/** Whether an address names a road and a building number, where a lot address names a lot. */
export const isRoadAddress = (address) => /[로길] ?(지하 ?)?\d+(?![\d가])/.test(address);

/** The 동, 읍 or 면 of a Korean address, or null. */
export function neighbourhoodOf(address) {
  const text = address.normalize('NFKC');
  // It stands before the lot or building number, or else opens a road address's last brackets.
  const [beforeNumber] = text.split(/\(|\s\d|(?<=[동읍면가])\d+(?:-\d|번지|$)/);
  const leading = beforeNumber.split(/[\s,]+/).filter(isNeighbourhood);
  const bracketed = [...text.matchAll(/\(\s*([^\s,()]+)/g)].map((match) => match[1]);
  return (
    leading.find((word) => TOWNSHIP.test(word)) ??
    bracketed.filter(isNeighbourhood).pop() ??
    leading[0] ??
    null
  );
}
