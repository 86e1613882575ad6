import { useRef, useState } from 'react';
import { haptics } from '../device/haptics';
import { showToast } from '../stores/overlay-store';
import { isRefusal, messageOf } from '../utils/refusal';

/** Runs something that the person asked for, and tells them if it fails. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (isRefusal(error, 'signed_out', 'inactive')) return;
    haptics.fail();
    showToast({ title: messageOf(error), tone: 'bad', icon: 'alert' });
  }
}

/** `attempt`, busy while a promise is pending and deaf to a second tap meanwhile. */
export function useAction(action: () => unknown): [run: () => void, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(): Promise<void> {
    const result = running.current ? undefined : action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    await result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return [() => void attempt(run), busy];
}
