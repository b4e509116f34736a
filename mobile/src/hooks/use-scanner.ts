import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createScanSession, type ScanSession, type ScanState } from '../lib/scanner/scan-session';
import { useAppServices } from './use-services';
import { useVinOpener } from './use-vin';

export interface Scanner extends Omit<ScanSession, 'store'> {
  state: ScanState;
  scanLibraryPhoto: () => Promise<void>;
  /** Replaces the Scanner, so that Back does not scan the same barcode again. */
  openVin: (vin: string) => void;
}

interface ScannerPermission {
  /** `blocked` means that the system will not ask again. */
  status: 'pending' | 'granted' | 'denied' | 'blocked';
  requestPermission: () => void;
}

/** The system's picker needs no photo library permission. */
async function pickLibraryPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

export function useScanner(): Scanner {
  const { adapters, reportError } = useAppServices();
  const [session] = useState(() => createScanSession(adapters.scanner.recognizer, reportError));
  const state = useStore(session.store);
  const openVin = useVinOpener('replace');

  const openFoundVin = useEffectEvent((vin: string) => {
    adapters.scanner.signalSuccess().catch(reportError);
    openVin(vin);
  });
  useEffect(() => {
    if (state.status === 'found') openFoundVin(state.vin);
  }, [state]);
  // Unmounting abandons the scan in progress.
  useEffect(() => session.startAiming, [session]);

  return {
    ...session,
    state,
    openVin,
    scanLibraryPhoto: () => session.scanPhoto(pickLibraryPhoto),
  };
}

/** Asks on mount, and checks again when the user comes back from the system's settings. */
export function useScannerPermission(): ScannerPermission {
  const { reportError } = useAppServices();
  const [permission, request, refresh] = useCameraPermissions({ request: true });
  const isDenied = permission?.status === PermissionStatus.DENIED;

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh().catch(reportError);
    });
    return () => subscription.remove();
  }, [isDenied, refresh, reportError]);

  function getStatus(): ScannerPermission['status'] {
    if (!permission) return 'pending';
    if (permission.granted) return 'granted';
    return permission.canAskAgain ? 'denied' : 'blocked';
  }

  return { status: getStatus(), requestPermission: () => void request().catch(reportError) };
}
