import { create } from 'zustand';
import { createStored } from '../../store/stored';
import { pushChannel } from './channel';
import type { Permission } from './PushChannel';

/** `null` until the system has said, and while its question is on the screen. */
export const usePermission = create<{ permission: Permission | null }>(() => ({ permission: null }));
const useAsked = createStored('asked-permission', { asked: false });

export async function readPermission(): Promise<void> {
  usePermission.setState({ permission: await pushChannel.permission() });
}

/** The system's question comes once; after that the banner offers the settings. */
export async function askPermissionOnce(): Promise<void> {
  if (useAsked.getState().asked) return;
  useAsked.setState({ asked: true });
  usePermission.setState({ permission: null });
  await pushChannel.askPermission();
  await readPermission();
}

export function usePermissionRefused(): boolean {
  const asked = useAsked((state) => state.asked);
  return usePermission(({ permission }) => permission === 'denied' || (permission === 'askable' && asked));
}
