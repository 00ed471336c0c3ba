import { PHOTO_LIMITS } from '@boxing/core/club-limits';
import type { RosterBoxer } from '@boxing/core/schemas/club';
import { MINUTE } from '@boxing/core/time';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { http } from '../services/http';

/** A stored photo has a path on the backend; a picked one, a local address and its bytes. */
export interface DraftPhoto {
  id: string;
  url: string;
  base64?: string;
}

export type PickProblem = 'refused' | 'too_large' | 'not_an_image';

export interface PhotoDraft {
  photos: DraftPhoto[];
  changed: boolean;
  problem: PickProblem | undefined;
  pick: () => Promise<void>;
  drop: (id: string) => void;
  /** Gives each state of the boxer to `onStep`. After a failure, another call sends only what is left. */
  send: (boxer: RosterBoxer, onStep: (boxer: RosterBoxer) => void) => Promise<void>;
}

const UPLOAD_TIMEOUT_MS = 2 * MINUTE;

async function pickFromGallery(): Promise<DraftPhoto | PickProblem | undefined> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'refused';
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', base64: true, quality: 0.6 });
  if (!assets?.[0]) return undefined;
  const { uri, base64, width, height } = assets[0];
  if (!base64) return 'not_an_image';
  const { megabytes, megapixels } = PHOTO_LIMITS;
  if (base64.length * 0.75 > megabytes * 2 ** 20 || width * height > megapixels * 1e6) return 'too_large';
  return { id: uri, url: uri, base64 };
}

/** A form's photos. Nothing reaches the server until the form is saved. */
export function usePhotoDraft(stored: RosterBoxer['photos']): PhotoDraft {
  const [picked, setPicked] = useState<DraftPhoto[]>([]);
  const [dropped, setDropped] = useState<string[]>([]);
  const [problem, setProblem] = useState<PickProblem>();
  const kept = stored.filter(({ id }) => !dropped.includes(id));
  const unpick = (id: string): void => setPicked((photos) => photos.filter((photo) => photo.id !== id));

  return {
    photos: [...kept, ...picked],
    changed: picked.length > 0 || kept.length < stored.length,
    problem,
    async pick() {
      const choice = await pickFromGallery().catch(() => 'not_an_image' as const);
      setProblem(typeof choice === 'string' ? choice : undefined);
      if (typeof choice === 'object') setPicked((photos) => [...photos, choice]);
    },
    drop(id) {
      unpick(id);
      setDropped((ids) => [...ids, id]);
    },
    async send(boxer, onStep) {
      const path = `/roster/${boxer.id}/photos`;
      for (const { id } of boxer.photos.filter((photo) => dropped.includes(photo.id)))
        onStep(await http.delete<RosterBoxer>(`${path}/${id}`));
      for (const { id, base64 } of picked) {
        onStep(await http.post<RosterBoxer>(path, { image: base64 }, { timeoutMs: UPLOAD_TIMEOUT_MS }));
        unpick(id);
      }
    },
  };
}
