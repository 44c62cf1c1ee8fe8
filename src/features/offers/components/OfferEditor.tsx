import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { OfferQuote, OfferSide, PairSnapshot } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { Row } from '../../../ui/components/Layout';
import { ErrorNotice, Notice } from '../../../ui/components/Notice';
import { Footer } from '../../../ui/components/Screen';
import { SearchField } from '../../../ui/components/SearchField';
import { useSheet } from '../../../ui/components/Sheet';
import { formatCount } from '../../../ui/format/text';
import { useDebouncedValue } from '../../../ui/hooks/useDebouncedValue';
import { useIsKeyboardVisible } from '../../../ui/hooks/useIsKeyboardVisible';
import { GUTTER } from '../../../ui/tokens';
import { DRAFT_SIDE_LABELS } from '../offers.messages';
import type { OfferDraft } from '../offers.service';
import { useOfferDraft } from '../useOfferDraft';
import { CandidateColumn } from './CandidateColumn';
import { CashFields } from './CashFields';
import { FooterMessage } from './FooterMessage';
import { PairSheet } from './PairSheet';
import { SelectionHeader } from './SelectionHeader';

const SIDES: OfferSide[] = ['from', 'to'];

interface OfferEditorProps {
  initialDraft: OfferDraft;
  /** Undefined offline. */
  initialQuote: OfferQuote | undefined;
  onSent(): void;
  onAddPair(): void;
}

function countUnavailablePairs(draft: OfferDraft, quote: OfferQuote): number {
  return (
    draft.fromItemIds.length +
    draft.toItemIds.length -
    quote.fromItems.length -
    quote.toItems.length
  );
}

export function OfferEditor({
  initialDraft,
  initialQuote,
  onSent,
  onAddPair,
}: OfferEditorProps): ReactElement {
  const editor = useOfferDraft(initialDraft, initialQuote, onSent);
  const { form, selections } = editor;
  const pairSheet = useSheet<PairSnapshot>();
  const [search, setSearch] = useState<{ side: OfferSide; text: string } | null>(null);
  const debouncedSearch = useDebouncedValue(search);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // On a small phone, the footer and the keyboard together would cover every search result.
  const isFooterHidden = useIsKeyboardVisible() && search !== null && isSearchFocused;
  const unavailableCount = initialQuote ? countUnavailablePairs(initialDraft, initialQuote) : 0;

  return (
    <>
      <View style={styles.header}>
        {unavailableCount > 0 && (
          <Notice
            tone="accent"
            message={`We left out ${formatCount(unavailableCount, 'pair')} that can’t be traded right now.`}
          />
        )}
        <Row gap={10}>
          {SIDES.map(side => (
            <SelectionHeader
              key={side}
              side={side}
              selection={selections[side]}
              isSearching={search?.side === side}
              onToggleSearch={() => setSearch(search?.side === side ? null : { side, text: '' })}
            />
          ))}
        </Row>
        {search && (
          <SearchField
            key={search.side}
            label={`Search ${DRAFT_SIDE_LABELS[search.side].closet}`}
            autoFocus
            value={search.text}
            onChangeText={text => setSearch({ ...search, text })}
            onFocus={() => setIsSearchFocused(true)}
            onBlur={() => setIsSearchFocused(false)}
          />
        )}
      </View>
      <Row flex={1} gap={10} align="stretch" style={styles.columns}>
        {SIDES.map(side => {
          const searchText = debouncedSearch?.side === side ? debouncedSearch.text.trim() : '';
          return (
            // Remounting when a search ends moves the pairs picked from its results to the top.
            <View key={`${side}:${searchText !== ''}`} style={styles.column}>
              <CandidateColumn
                side={side}
                toUserId={initialDraft.toUserId}
                searchText={searchText}
                selection={selections[side]}
                onOpenPair={pairSheet.openSheet}
                onAddPair={onAddPair}
              />
            </View>
          );
        })}
      </Row>
      {!isFooterHidden && (
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false} style={styles.footer}>
          <Footer>
            <CashFields editor={editor} />
            <ErrorNotice error={form.submitError} />
            <FooterMessage
              message={form.submitError ? undefined : editor.summary}
              offlineAction="send this offer"
            />
            <Button
              label={initialDraft.parentOfferId ? 'Send counter' : 'Send offer'}
              requiresNetwork
              disabled={!editor.canSend}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </Footer>
        </ScrollView>
      )}
      <PairSheet controller={pairSheet} />
      <DiscardGuard hasUnsavedChanges={editor.isChanged && !form.isSubmitting} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
  columns: { paddingHorizontal: GUTTER },
  column: { flex: 1, overflow: 'hidden' },
  footer: { flexGrow: 0, flexShrink: 1 },
});
