import type { AppContext } from '../../context.js';
import type { SizeCategory } from '../../db/schema/catalogue.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import {
  findShoeBySku,
  getShoeRow,
  getVisibleShoe,
  listBrands,
} from '../catalogue/catalogue.service.js';
import { rankShoesByName, suggestShoesForSku } from '../catalogue/shoeSearch.service.js';
import { normaliseSku, splitSkus } from '../catalogue/sku.rules.js';
import { quoteCell } from './cells.rules.js';
import type { ShoeMatch } from './importRow.rules.js';
import type { ImportCorrection, ProposedShoe } from './imports.schemas.js';
import type { RowFields } from './sheet.rules.js';
import { inferSizeCategory } from './sizeCell.rules.js';
import { findStrongMatch } from './strongMatch.rules.js';
import { formatShoeName, isSameName, proposeShoe } from './unlistedShoe.rules.js';
import { extractStyleCodes, isStyleCodeList } from './valueCells.rules.js';

type ProposalFinder = (sku: string) => ProposedShoe | undefined;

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

function matchUnknownSku(
  context: AppContext,
  fields: RowFields,
  proposedShoe: ProposedShoe | undefined,
): ShoeMatch {
  const name = formatShoeName(fields);
  const nameMatch = matchByName(context, { ...fields, sku: '' }, inferSizeCategory(fields));
  const namedShoe = nameMatch.isStrong ? nameMatch.suggestions?.[0] : undefined;
  const similarSkuShoes = suggestShoesForSku(context, fields.sku);
  const mistypedShoe = similarSkuShoes.find(
    ({ id }) => id === namedShoe?.id || isSameName(name, getShoeRow(context, id)),
  );
  // Rows that share a SKU but name different shoes must not become pairs of one shoe.
  const isProposed = proposedShoe && !mistypedShoe && isSameName(name, proposedShoe);
  // An unknown code may be another release of the same name, so the match is never strong.
  return {
    error: `We don’t know the SKU ${quoteCell(fields.sku)}.`,
    suggestions: listDistinctShoes([
      mistypedShoe,
      namedShoe,
      ...(isProposed ? [] : similarSkuShoes),
    ]),
    proposedShoe: isProposed ? proposedShoe : undefined,
  };
}

function matchFields(
  context: AppContext,
  ownerId: string,
  fields: RowFields,
  findProposal: ProposalFinder,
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
  return hasStyleCode
    ? matchUnknownSku(context, fields, findProposal(fields.sku))
    : matchByName(
        context,
        fields,
        inferSizeCategory({ ...fields, name: fields.name || fields.sku }),
      );
}

/** All rows with one SKU get the same proposal, because they become pairs of one shoe. */
function createProposalFinder(context: AppContext, sheetFields: RowFields[]): ProposalFinder {
  const groupsByCode = new Map<string, { rows: RowFields[]; proposal?: ProposedShoe }>();
  for (const fields of sheetFields) {
    const code = normaliseSku(fields.sku);
    const group = groupsByCode.get(code) ?? { rows: [] };
    group.rows.push(fields);
    groupsByCode.set(code, group);
  }
  return sku => {
    const group = groupsByCode.get(normaliseSku(sku));
    if (group && !('proposal' in group)) {
      group.proposal = proposeShoe(group.rows, listBrands(context));
    }
    return group?.proposal;
  };
}

/**
 * Returns a matcher for one request, which looks up each distinct description once. `sheetFields`
 * holds every row of the sheet.
 */
export function createShoeMatcher(
  context: AppContext,
  owner: UserRow,
  sheetFields: RowFields[],
): (fields: RowFields, correction?: ImportCorrection) => ShoeMatch {
  const matches = new Map<string, ShoeMatch>();
  const findProposal = createProposalFinder(context, sheetFields);
  return (fields, correction) => {
    if (correction?.shoeId) {
      return { shoe: getVisibleShoe(context, owner, correction.shoeId) };
    }
    const { sku, brand, name, colourway } = fields;
    const key = [sku, brand, name, colourway, inferSizeCategory(fields)].join('\t');
    const match = matches.get(key) ?? {
      ...matchFields(context, owner.id, fields, findProposal),
      groupKey: sku || name ? key : undefined,
    };
    matches.set(key, match);
    return correction?.isUnlisted && match.proposedShoe
      ? { unlistedShoe: match.proposedShoe }
      : match;
  };
}
