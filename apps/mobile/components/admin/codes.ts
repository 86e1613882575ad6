import { copyText } from '@/lib/device/clipboard';
import { showSuccess } from '@/lib/stores/overlay-store';

/** "ABCD-2345", which is easier to read out. The server ignores the dash. */
export const readableCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

export async function copyCode(code: string): Promise<void> {
  if (!(await copyText(readableCode(code))))
    throw new Error("This device won't copy. Select the code instead");
  showSuccess('Code copied');
}
