import { useEffect, useState } from 'react';

import { useToast } from '@/components/common/Toast';
import type { BluetoothPermission } from '@/services/midiInputs';
import { useStandaloneServices } from '@/session/midiDevicesContext';

interface BluetoothPairing {
  permission: BluetoothPermission;
  isPairing: boolean;
  pairDevice: () => Promise<void>;
}

export function useBluetoothPairing(): BluetoothPairing {
  const { midiInputs, subscribeToLifecycle } = useStandaloneServices();
  const showToast = useToast();
  const [permission, setPermission] = useState<BluetoothPermission>('undetermined');
  const [isPairing, setIsPairing] = useState(false);

  useEffect(() => {
    const refreshPermission = (): void =>
      void midiInputs.getBluetoothPermission().then(setPermission, console.warn);
    refreshPermission();
    // The user changes the permission in the system's settings, and then returns.
    return subscribeToLifecycle((event) => {
      if (event === 'foreground') refreshPermission();
    });
  }, [midiInputs, subscribeToLifecycle]);

  async function pairDevice(): Promise<void> {
    setIsPairing(true);
    try {
      setPermission(await midiInputs.pairBluetoothDevice());
    } catch (error) {
      console.warn('pairBluetoothDevice failed', error);
      showToast({ message: 'Couldn’t pair. Check that Bluetooth is on, then try again.', isError: true });
    }
    setIsPairing(false);
  }

  return { permission, isPairing, pairDevice };
}
