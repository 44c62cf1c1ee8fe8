import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { UNATTACHED_UPLOAD_LIFETIME_MS } from '../core/api/generated/constants';
import type { KeyValueStorage } from '../core/device/services';
import { useServices } from '../core/device/ServicesContext';

export interface DraftState<Values> {
  isRestoring: boolean;
  draft: { values: Values; expiresAt: number } | null;
  saveDraft(values: Values): void;
  clearDraft(): void;
}

function createDraftStore<Values>(
  storage: KeyValueStorage,
  key: string,
): StoreApi<DraftState<Values>> {
  const store: StoreApi<DraftState<Values>> = createStore<DraftState<Values>>()(
    persist(
      (setState, getState, api) => ({
        isRestoring: true,
        draft: null,
        saveDraft(values) {
          // A draft can hold upload URLs, so it must not outlive the uploads.
          const expiresAt =
            getState().draft?.expiresAt ?? Date.now() + UNATTACHED_UPLOAD_LIFETIME_MS;
          setState({ draft: { values, expiresAt } });
        },
        clearDraft() {
          setState({ draft: null });
          api.persist.clearStorage();
        },
      }),
      {
        name: `draft:${key}`,
        storage: createJSONStorage(() => storage),
        partialize: ({ draft }) => ({ draft }),
        onRehydrateStorage: () => state => {
          const draft = state?.draft && state.draft.expiresAt > Date.now() ? state.draft : null;
          store.setState({ draft, isRestoring: false });
        },
      },
    ),
  );
  return store;
}

/** The unsaved values of the form named `key`. They survive leaving the screen and a restart. */
export function useDraft<Values>(key: string): DraftState<Values> {
  const { storage } = useServices();
  return useStore(useMemo(() => createDraftStore<Values>(storage, key), [storage, key]));
}
