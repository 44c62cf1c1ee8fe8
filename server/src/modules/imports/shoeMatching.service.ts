import type { AppContext } from '../../context.js';
import type { SizeCategory } from '../../db/schema/catalogue.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import { findShoeBySku, getShoeRow, getVisibleShoe } from '../catalogue/catalogue.service.js';
import { rankShoesByName, suggestShoesForSku } from '../catalogue/shoeSearch.service.js';
import { splitSkus } from '../catalogue/sku.rules.js';
import { quoteCell } from './cells.rules.js';
import type { ShoeMatch } from './importRow.rules.js';
import type { RowFields } from './sheet.rules.js';
import { inferSizeCategory } from './sizeCell.rules.js';
import { findStrongMatch } from './strongMatch.rules.js';
import { extractStyleCodes, isStyleCodeList } from './valueCells.rules.js';

const CANDIDATE_COUNT = 8;
const SUGGESTION_COUNT = 4;

function listDistinctShoes(shoes: (Shoe | undefined)[]): Shoe[] {
  const entries = shoes.filter(shoe => shoe !== undefined).map(shoe => [shoe.id, shoe] as const);
  return [...new Map(entries).values()].slice(0, SUGGESTION_COUNT);
}

/** Looks in the SKU cell, then for a code inside other text, as in "Dunk Low (DD1391-100)". */
function findShoesByCode(context: AppContext, ownerId: string, { sku, name }: RowFields): Shoe[] {
  const findShoes = (codes: string[]): Shoe[] =>
    listDistinctShoes(codes.map(code => findShoeBySku(context, ownerId, code)));
  const shoes = findShoes(splitSkus(sku));
  return shoes.length > 0 ? shoes : findShoes(extractStyleCodes(`${sku}, ${name}`));
}

function matchByName(
  context: AppContext,
  { sku, brand, name, colourway }: RowFields,
  sizeCategory: SizeCategory,
): ShoeMatch {
  // A column titled "Style" often holds a name rather than a code.
  const shoeName = [name || sku, colourway].filter(Boolean).join(' ');
  if (shoeName === '') {
    return { error: 'The SKU or name is missing.' };
  }
  const query = `${brand} ${shoeName}`;
  const ranking = rankShoesByName(context, query, CANDIDATE_COUNT);
  const candidates = ranking.map(({ shoe }) => shoe);
  const strongMatchId = findStrongMatch(
    query,
    ranking.filter(match => match.matchesAllWords).map(({ shoe }) => getShoeRow(context, shoe.id)),
    sizeCategory,
  );
  return {
    error:
      candidates.length > 0
        ? `Which shoe is ${quoteCell(shoeName)}?`
        : `We couldn’t find ${quoteCell(shoeName)}.`,
    suggestions: listDistinctShoes([
      candidates.find(shoe => shoe.id === strongMatchId),
      ...candidates,
    ]),
    isStrong: strongMatchId !== undefined,
  };
}

function matchFields(
  context: AppContext,
  ownerId: string,
  fields: RowFields,
  sizeCategory: SizeCategory,
): ShoeMatch {
  const shoes = findShoesByCode(context, ownerId, fields);
  if (shoes.length === 1) {
    return { shoe: shoes[0] };
  }
  if (shoes.length > 1) {
    return { error: 'This row has the style codes of different shoes.', suggestions: shoes };
  }
  const hasStyleCode = /\s/.test(fields.sku)
    ? isStyleCodeList(fields.sku)
    : extractStyleCodes(fields.sku).length > 0;
  if (!hasStyleCode) {
    return matchByName(context, fields, sizeCategory);
  }
  // An unknown code may be another release of the same name, so the match is never strong.
  const nameMatch = matchByName(context, { ...fields, sku: '' }, sizeCategory);
  return {
    error: `We don’t know the SKU ${quoteCell(fields.sku)}.`,
    suggestions: listDistinctShoes([
      nameMatch.isStrong ? nameMatch.suggestions?.[0] : undefined,
      ...suggestShoesForSku(context, fields.sku),
    ]),
  };
}

/** Returns a matcher for one request, which looks up each distinct description once. */
export function createShoeMatcher(
  context: AppContext,
  owner: UserRow,
): (fields: RowFields, chosenShoeId?: string) => ShoeMatch {
  const matches = new Map<string, ShoeMatch>();
  return (fields, chosenShoeId) => {
    if (chosenShoeId) {
      return { shoe: getVisibleShoe(context, owner, chosenShoeId) };
    }
    const { sku, brand, name, colourway } = fields;
    const sizeCategory = inferSizeCategory(fields.size);
    const key = [sku, brand, name, colourway, sizeCategory].join('\t');
    const match = matches.get(key) ?? {
      ...matchFields(context, owner.id, fields, sizeCategory),
      groupKey: sku || name ? key : undefined,
    };
    matches.set(key, match);
    return match;
  };
}
