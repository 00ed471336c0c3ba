import type { Bout } from '@boxing/core/schemas/public';
import { announcement } from '@boxing/core/wording/announcement';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { hasKazakhVoice, hush, say } from '../services/speech';
import { useLanguage } from '../store/preferences';
import { createStored } from '../store/stored';

const useBoardSound = createStored('board', { muted: false });

interface BoardVoice {
  muted: boolean;
  toggle: () => void;
  /** The app is in Kazakh, but the device can only speak Russian. */
  fallsBack: boolean;
  announce: (bout: Bout) => void;
}

export function useBoardVoice(): BoardVoice {
  const chosen = useLanguage();
  const muted = useBoardSound((sound) => sound.muted);
  const audible = useIsFocused() && !muted;
  const [speaksKazakh, setSpeaksKazakh] = useState(false);
  const language = speaksKazakh ? chosen : 'ru';

  useEffect(() => void hasKazakhVoice().then(setSpeaksKazakh), []);
  useEffect(() => (audible ? hush : undefined), [audible]);
  return {
    muted,
    toggle: () => useBoardSound.setState({ muted: !muted }),
    fallsBack: language !== chosen,
    announce(bout) {
      if (audible) say(announcement(language, bout), language);
    },
  };
}
