import type { MarkingField } from '@treadlight/domain/analysis';
import { findDotDate } from '@treadlight/domain/markings/dot-code';
import { isValidDotWeekYear } from '@treadlight/domain/tyre-age';

import { decodeBestPath, type FrameCosts } from './ctc-frames';
import { type LexiconMatch, MAX_MATCH_COST, searchLexicon } from './lexicon-search';
import {
  BRAND_LEXICON,
  BRAND_OR_MODEL_LEXICON,
  DOT_LEXICON,
  FOUR_DIGIT_LEXICON,
  LOAD_SPEED_LEXICON,
  SIZE_LEXICON,
} from './lexicons';

/** The candidate values in one reading of a line, with the cost of their context included. */
export type FieldMatches = Record<MarkingField, LexiconMatch[]>;

const PARTIAL_WORD_COST = 7;
// Codes often have no gap between them, and a logo's emblem can be read as a letter.
const PARTIAL_CODE_COST = 3;
const PARTIAL_DATE_COST = 4;
const IMPOSSIBLE_DATE_COST = 3;
/** The highest cost at which a size or "DOT" is context for the text that follows it. */
const MAX_ANCHOR_COST = 7;
const MAX_LOAD_SPEED_FRAMES = 56;
const ISOLATED_LOAD_SPEED_COST = 2.5;
const OVAL_DATE_COST = 1;
const TIN_GROUP_LENGTH = 4;
/** Digits that follow directly, or a four-digit group within the length of a TIN. */
const LATER_DATE_PATTERN = /^[ <>]*\d{3}|^.{0,9}[ <]\d{4}\b/;
/** Some manufacturers mould a three-letter group and the date together, as in "JAF1219". */
const OVAL_CODE_GROUP_PATTERN = /<[A-FHJ-NPRT-Y]{3}$/;

function getTextBefore(frames: FrameCosts[], match: LexiconMatch): string {
  return decodeBestPath(frames.slice(0, match.startFrame));
}

function getTextAfter(frames: FrameCosts[], match: LexiconMatch): string {
  // The match's last symbol can continue into the following frames.
  const lastSymbol = decodeBestPath(frames.slice(match.endFrame - 1, match.endFrame));
  return decodeBestPath(frames.slice(match.endFrame - 1)).slice(lastSymbol.length);
}

function computeLoadSpeedContextCost(frames: FrameCosts[], match: LexiconMatch) {
  const textBefore = getTextBefore(frames, match);
  if (/R ?[12]\d[ <(]+$/.test(textBefore)) return 0;
  // Excludes parts of sizes and approval numbers, such as "65 R" in "65 R 15".
  const isPartOfNumber =
    /[\d/.-] ?$/.test(textBefore) || /^ ?[\d-]/.test(getTextAfter(frames, match));
  return !isPartOfNumber && /\/|[THVWY]$/.test(match.value) ? ISOLATED_LOAD_SPEED_COST : Infinity;
}

/** Letters that no tyre identification number (TIN) contains are misread digits. */
function replaceExcludedTinLetters(text: string): string {
  return text.replace(/[GIOQSZ]/g, '0');
}

/** A date counts only as the last group of a TIN, which is recognised by "DOT" or by its oval. */
function computeDateContextCost(frames: FrameCosts[], match: LexiconMatch, dot?: LexiconMatch) {
  const textAfter = getTextAfter(frames, match);
  if (LATER_DATE_PATTERN.test(textAfter)) return Infinity;

  if (dot && dot.endFrame <= match.startFrame) {
    const symbols = replaceExcludedTinLetters(getTextAfter(frames.slice(0, match.startFrame), dot));
    const tin = `DOT ${symbols}${match.value} ${textAfter}`.replace(/[<>().+/-]/g, ' ');
    if (findDotDate(tin, new Date()).status !== 'missing') return dot.cost / 2;
  }
  const textBefore = getTextBefore(frames, match);
  // This form has no gap before its date, so the search's cost for that is cancelled.
  if (OVAL_CODE_GROUP_PATTERN.test(textBefore) && /^ ?(>|$)/.test(textAfter)) {
    return OVAL_DATE_COST - PARTIAL_DATE_COST;
  }
  const isInOval = /<[0-9A-Z ]*$/.test(textBefore) && /^ ?>/.test(textAfter);
  const precedingSymbols = textBefore.replace(/.*DOT|[ <>]/g, '').slice(-8);
  // Directly after "DOT" and one group, four digits can be the manufacturer's code.
  const minSymbolCount = dot ? TIN_GROUP_LENGTH + 1 : TIN_GROUP_LENGTH;
  const followsTinGroups =
    precedingSymbols.length >= minSymbolCount &&
    /\d/.test(precedingSymbols) &&
    /[A-Z]/.test(precedingSymbols);
  return isInOval && followsTinGroups ? OVAL_DATE_COST : Infinity;
}

function addContextCosts(matches: LexiconMatch[], computeCost: (match: LexiconMatch) => number) {
  return matches
    .map((match) => ({ ...match, cost: match.cost + computeCost(match) }))
    .filter((match) => match.cost < MAX_MATCH_COST);
}

function findLoadSpeedMatches(frames: FrameCosts[], size?: LexiconMatch): LexiconMatch[] {
  if (!size) {
    const matches = searchLexicon(frames, LOAD_SPEED_LEXICON, PARTIAL_WORD_COST);
    return addContextCosts(matches, (match) => computeLoadSpeedContextCost(frames, match));
  }
  const followingFrames = frames.slice(size.endFrame, size.endFrame + MAX_LOAD_SPEED_FRAMES);
  return searchLexicon(followingFrames, LOAD_SPEED_LEXICON, PARTIAL_CODE_COST).map((match) => ({
    ...match,
    startFrame: size.endFrame + match.startFrame,
    endFrame: size.endFrame + match.endFrame,
  }));
}

function findDateMatches(frames: FrameCosts[]): LexiconMatch[] {
  const dotMatches = searchLexicon(frames, DOT_LEXICON, PARTIAL_CODE_COST);
  const dot = dotMatches.find((match) => match.cost <= MAX_ANCHOR_COST);
  const hasOval = decodeBestPath(frames).includes('<');
  if (!dot && !hasOval) return [];

  const matches = searchLexicon(frames, FOUR_DIGIT_LEXICON, PARTIAL_DATE_COST);
  return addContextCosts(matches, (match) => {
    const priorCost = isValidDotWeekYear(match.value, new Date()) ? 0 : IMPOSSIBLE_DATE_COST;
    return priorCost + computeDateContextCost(frames, match, dot);
  });
}

/** Scores every value that the marking grammar allows against the recogniser's output. */
export function findFieldMatches(frames: FrameCosts[], isWholeSidewall: boolean): FieldMatches {
  // Most lines are other text, which has too few digits to be worth searching.
  const digitCount = decodeBestPath(frames).replace(/\D/g, '').length;
  const sizes = digitCount >= 4 ? searchLexicon(frames, SIZE_LEXICON, PARTIAL_CODE_COST) : [];
  const size = sizes.find((match) => match.cost <= MAX_ANCHOR_COST);
  // A whole sidewall always shows its brand, so a model name can identify an illegible logo.
  const brandLexicon = isWholeSidewall ? BRAND_OR_MODEL_LEXICON : BRAND_LEXICON;
  return {
    brand: searchLexicon(frames, brandLexicon, PARTIAL_CODE_COST),
    sizeCode: sizes,
    loadSpeed: digitCount >= 2 ? findLoadSpeedMatches(frames, size) : [],
    dotWeekYear: digitCount >= 4 ? findDateMatches(frames) : [],
  };
}
