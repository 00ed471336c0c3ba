import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { backendUrl } from '../../services/address';
import { useLook, type Tone } from '../theme';
import { TONES } from '../theme/palette';
import { Text } from './Text';

interface AvatarProps {
  person: { surname: string; name: string };
  /** A path on the backend, or a whole address. */
  photo?: string | null;
  size?: number;
  tone?: Tone;
}

/** The photo lies over the initials, which show while it loads and if it cannot. */
export function Avatar({ person, photo, size = 44, tone = 'green' }: AvatarProps): ReactNode {
  const { tw } = useLook();
  const { ink, fill } = TONES[tone];
  const initials = [person.surname, person.name].map((word) => [...word][0] ?? '').join('');
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden bg-${fill}`,
        { width: size, height: size, borderRadius: size * 0.32 },
      ]}
    >
      <Text
        weight="bold"
        color={ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials.toUpperCase()}
      </Text>
      {photo && (
        <Image
          source={photo.startsWith('/') ? backendUrl(photo) : photo}
          recyclingKey={photo}
          accessibilityLabel=""
          style={tw`absolute inset-0`}
        />
      )}
    </View>
  );
}
