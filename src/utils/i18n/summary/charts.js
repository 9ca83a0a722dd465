// The summary in words, which the screen and the printed page both draw. A chart is
// `{name, title, note, empty, isRanking, rows}`, and a row `{label, value, detail?, share?, opens}`, where
// `share` is its bar's length from 0 to 1 and `opens` chooses the list behind it.
import { CORRECTION_FIGURES, COVERAGE_FIGURES } from '../../../../rules/summary/figures.js';
import { REPORT_VERDICTS } from '../../../../rules/vocabulary.js';
import { averageText, bandText, daysText, itemText, numberText, unitOf } from './words';

/** How many rows a ranking shows until it is asked for all. */
export const RANKING_LENGTH = 10;

const countRow = (label, count, opens) => ({ label, value: numberText(count), opens });

// Neither end is reached by rounding: 1 of 500 is not 0%.
function percentText(share) {
  if (share > 0 && share < 0.01) return '<1%';
  return `${Math.min(Math.round(share * 100), share < 1 ? 99 : 100)}%`;
}

function partRow({ t }, label, [part, whole], opens) {
  if (whole === 0) return countRow(label, part, opens);
  const value = t(`partOf.${unitOf(opens.figure)}`, {
    part: numberText(part),
    whole: numberText(whole),
  });
  return { label, value, detail: percentText(part / whole), share: part / whole, opens };
}

/** The first figure is the whole, of which the others are parts. */
function wholeAndParts(reader, counts, [whole, ...parts]) {
  const label = (figure) => reader.t(`figures.${figure}`);
  return [
    countRow(label(whole), counts[whole], { figure: whole }),
    ...parts.map((figure) =>
      partRow(reader, label(figure), [counts[figure], counts[whole]], { figure }),
    ),
  ];
}

const ranking = (reader, items, figure, whole) =>
  items
    .filter((item) => item[figure] > 0)
    .map((item) =>
      partRow(reader, itemText(item, reader.language), [item[figure], item[whole]], {
        figure,
        key: item.itemCode,
      }),
    );

const ROWS = {
  coverage: ({ district }, reader) => wholeAndParts(reader, district, COVERAGE_FIGURES),

  verdicts({ district: { assessed, averageTotal }, verdicts, reportCount }, reader) {
    const { t } = reader;
    if (assessed === 0) return [];
    return [
      countRow(t('figures.reports'), reportCount, { figure: 'reports' }),
      countRow(t('figures.assessed'), assessed, { figure: 'assessed' }),
      { label: t('averageTotal'), value: averageText(averageTotal), opens: { figure: 'assessed' } },
      ...REPORT_VERDICTS.map((key) =>
        partRow(reader, t(`common:verdict.${key}`), [verdicts[key], assessed], {
          figure: 'verdict',
          key,
        }),
      ),
    ];
  },

  bands: ({ bands, district: { assessed } }, reader) =>
    (assessed > 0 ? bands : []).map(({ floor, count }) =>
      partRow(reader, bandText(floor, reader.t), [count, assessed], {
        figure: 'band',
        key: String(floor),
      }),
    ),

  corrections({ corrections }, reader) {
    const { t } = reader;
    const { raised, medianDaysToFix: days } = corrections;
    if (raised === 0) return [];
    const rows = wholeAndParts(reader, corrections, CORRECTION_FIGURES);
    if (days === null) return rows;
    return [
      ...rows,
      { label: t('medianDays'), value: daysText(days, t), opens: { figure: 'fixed' } },
    ];
  },

  short: ({ items }, reader) => ranking(reader, items, 'short', 'assessed'),

  months: ({ months }, { t, format }) =>
    months.map(({ month, reports, averageTotal }) => ({
      label: format.month(month),
      value: averageText(averageTotal),
      detail: t('counts.reports', { count: reports, number: numberText(reports) }),
      share: averageTotal / 100,
      opens: { figure: 'month', key: month },
    })),

  comparison({ selfComparison }, reader) {
    const { t } = reader;
    if (selfComparison.compared === 0) return [];
    const gap = averageText(selfComparison.averageGap);
    const value = t('gap', { gap: Number(gap) > 0 ? `+${gap}` : gap });
    return [
      ...wholeAndParts(reader, selfComparison, ['compared', 'higher']),
      { label: t('averageGap'), value, opens: { figure: 'compared' } },
    ];
  },

  overrated: ({ selfComparison }, reader) =>
    ranking(reader, selfComparison.items, 'overrated', 'compared'),
};

const RANKINGS = ['short', 'overrated'];
// These set owners beside officers, and so need reports of every type.
const OF_EVERY_TYPE = ['coverage', 'comparison', 'overrated'];

/** `reader` is `{t, format, language}`. */
export function summaryCharts(summary, filters, reader) {
  const { t, format } = reader;
  const today = format.day(summary.today);
  return Object.entries(ROWS).map(([name, rowsOf]) => ({
    name,
    title: t(`charts.${name}.title`),
    note: [
      t(`charts.${name}.note`, { today }),
      ...(filters.type && OF_EVERY_TYPE.includes(name) ? [t('ofEveryType')] : []),
    ].join(' '),
    empty: t([`charts.${name}.empty`, 'noReports']),
    isRanking: RANKINGS.includes(name),
    rows: rowsOf(summary, reader),
  }));
}

const PLACE_FIGURES = ['premises', 'signedIn', 'selfAssessed', 'evaluated', 'designated'];

/** The neighbourhoods as a table, each of whose cells is `{label, value, opens}`. */
export function neighbourhoodTable({ neighbourhoods }, reader) {
  const { t } = reader;
  const rows = neighbourhoods.map((place) => {
    const where = place.name ? { neighbourhood: place.name } : { unplaced: 'true' };
    const cell = (name, value, figure = name) => ({
      ...{ name, value, label: t(`columns.${name}`) },
      opens: { figure, ...where },
    });
    const { value: eligible } = partRow(reader, '', [place.eligible, place.assessed], {
      figure: 'eligible',
    });
    return {
      name: place.name ?? t('unplaced'),
      cells: [
        ...PLACE_FIGURES.map((name) => cell(name, numberText(place[name]))),
        cell('eligible', eligible),
        cell('average', averageText(place.averageTotal), 'assessed'),
      ],
    };
  });
  return {
    title: t('charts.neighbourhoods.title'),
    note: t('charts.neighbourhoods.note'),
    heading: t('premises:detail.neighbourhood'),
    rows,
  };
}
