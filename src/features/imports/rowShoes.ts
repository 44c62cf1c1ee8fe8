import type { ImportRow, ProposedShoe, SizeCategory } from '../../core/api/generated/types';
import type { Preview } from './useImportDraft';

export interface ShoeProposal {
  shoe: ProposedShoe;
  rowNumbers: number[];
}

export function getSizeCategory(
  row: ImportRow | undefined,
  shoesById: Preview['shoesById'],
): SizeCategory {
  return (shoesById.get(row?.shoeId) ?? row?.proposedShoe)?.sizeCategory ?? 'men';
}

/** The unlisted shoes that the member has yet to accept, one per SKU. */
export function listShoeProposals(rows: ImportRow[]): ShoeProposal[] {
  const proposalsBySku = new Map<string, ShoeProposal>();
  for (const { row, status, proposedShoe: shoe, isUnlisted } of rows) {
    if (shoe && status === 'error' && !isUnlisted) {
      const proposal = proposalsBySku.get(shoe.sku) ?? { shoe, rowNumbers: [] };
      proposal.rowNumbers.push(row);
      proposalsBySku.set(shoe.sku, proposal);
    }
  }
  return [...proposalsBySku.values()];
}
