import * as field from '../fields.js';
import { NAME_LIMIT } from '../limits.js';
import { ASSESSMENT_TYPES } from '../vocabulary.js';
import { onlyIfTrue } from '../voids/schemas.js';
import { FIGURES, KEYED_FIGURES } from './figures.js';

const name = field.freeText(NAME_LIMIT).optional();

export const SUMMARY_FILTERS = {
  from: field.day.optional(),
  to: field.day.optional(),
  type: field.choice(ASSESSMENT_TYPES).optional(),
  neighbourhood: name,
  category: name,
};

/** Which figure's list is wanted. `unplaced` keeps the premises that have no neighbourhood. */
export const FIGURE_CHOICE = { figure: field.choice(FIGURES), key: name, unplaced: onlyIfTrue };

export const endsBeforeStart = ({ from, to }) => Boolean(from && to) && to < from;

export const lacksKey = ({ figure, key }) => KEYED_FIGURES.includes(figure) && !key;
