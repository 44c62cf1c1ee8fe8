import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { UNATTACHED_UPLOAD_LIFETIME_MS } from '../core/api/generated/constants';
import type { KeyValueStorage } from '../core/device/services';
import { useServices } from '../core/device/ServicesContext';

interface Draft<Values> {
  values: Values;
  expiresAt: number;
}

export interface DraftState<Values> {
  isRestoring: boolean;
  draft: Draft<Values> | null;
  saveDraft(values: Values): void;
  clearDraft(): void;
}

async function readDraft<Values>(
  storage: KeyValueStorage,
  storageKey: string,
): Promise<Draft<Values> | null> {
  const draft: Draft<Values> | null = JSON.parse((await storage.getItem(storageKey)) ?? 'null');
  return draft && draft.expiresAt > Date.now() ? draft : null;
}

function createDraftStore<Values>(
  storage: KeyValueStorage,
  key: string,
): StoreApi<DraftState<Values>> {
  const storageKey = `draft:${key}`;
  const store = createStore<DraftState<Values>>((setState, getState) => ({
    isRestoring: true,
    draft: null,
    saveDraft(values) {
      // A draft can hold upload URLs, so it must not outlive the uploads.
      const expiresAt = getState().draft?.expiresAt ?? Date.now() + UNATTACHED_UPLOAD_LIFETIME_MS;
      const draft = { values, expiresAt };
      setState({ draft });
      storage.setItem(storageKey, JSON.stringify(draft));
    },
    clearDraft() {
      setState({ draft: null });
      storage.removeItem(storageKey);
    },
  }));
  // An unreadable draft leaves the form empty.
  readDraft<Values>(storage, storageKey)
    .catch(() => null)
    .then(draft => store.setState({ draft, isRestoring: false }));
  return store;
}

/** The unsaved values of the form named `key`. They survive leaving the screen and a restart. */
export function useDraft<Values>(key: string): DraftState<Values> {
  const { storage } = useServices();
  return useStore(useMemo(() => createDraftStore<Values>(storage, key), [storage, key]));
}
