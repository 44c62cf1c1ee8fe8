import type { ReactElement } from 'react';
import { Notice } from '../../../ui/components/Notice';
import { Footer } from '../../../ui/components/Screen';
import { useIsKeyboardVisible } from '../../../ui/hooks/useIsKeyboardVisible';
import { useClosetSummary } from '../useCloset';

/** Explains the quick add button until the member has a first pair. */
export function QuickAddHint(): ReactElement | null {
  const isClosetEmpty = useClosetSummary().data?.pairCount === 0;
  const isKeyboardVisible = useIsKeyboardVisible();
  return isClosetEmpty && !isKeyboardVisible ? (
    <Footer>
      <Notice
        tone="accent"
        icon="lightning-bolt"
        message="Brand new? The bolt adds it in your size. For a worn pair, tap the shoe."
      />
    </Footer>
  ) : null;
}
