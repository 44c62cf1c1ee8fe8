import { useRef } from 'react';
import type { ParcelLookup } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { lookUpParcel } from './inspections.service';

/** Takes a QR payload, trade code or tracking number. The caller renders its error. */
export function useParcelLookup(): ApiMutation<ParcelLookup, string> {
  return useApiMutation({ mutationFn: lookUpParcel, errorDisplay: 'inline' });
}

interface ScanLookup {
  isPending: boolean;
  error: Error | null;
  handleScan(code: string): void;
  /** Clears the error, and accepts codes that were already scanned. */
  resetScans(): void;
}

/** The camera reports a code on every frame, so each code is looked up once, and one at a time. */
export function useScanLookup(onFound: (parcel: ParcelLookup) => void): ScanLookup {
  const lookup = useParcelLookup();
  const scannedCodes = useRef(new Set<string>());
  const isLocked = useRef(false);

  return {
    isPending: lookup.isPending,
    error: lookup.error,
    handleScan(code) {
      if (isLocked.current || scannedCodes.current.has(code)) {
        return;
      }
      isLocked.current = true;
      scannedCodes.current.add(code);
      lookup.mutate(code, {
        onSuccess: parcel => onFound(parcel),
        onError() {
          isLocked.current = false;
        },
      });
    },
    resetScans() {
      isLocked.current = false;
      scannedCodes.current.clear();
      lookup.reset();
    },
  };
}
