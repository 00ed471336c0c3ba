import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook, type Tone } from '../theme';
import { TONES } from '../theme/palette';
import { Button } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface NoteProps {
  icon: IconName;
  title?: string;
  text?: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
}

/** Stands where content would be, and says what to do next. */
export function EmptyNote({
  icon,
  title,
  text,
  tone = 'green',
  action,
}: NoteProps & { title: string }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw`max-w-90 items-center gap-2 self-center px-2 py-8`}>
      <IconTile name={icon} tone={tone} size={72} />
      <Text role="heading" aria-level={2} variant="h3" center style={tw`mt-2`}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text variant="small" color="quiet" center>
          {text}
        </Text>
      )}
      {action && <Button {...action} style={tw`mt-3 px-6`} />}
    </View>
  );
}

export function Banner({ icon, title, text, tone = 'amber', action }: NoteProps): ReactNode {
  const { tw } = useLook();
  const { ink, fill } = TONES[tone];
  return (
    <View role="status" style={tw`flex-row gap-2.5 rounded-2xl px-3.5 py-3 bg-${fill}`}>
      <Icon name={icon} color={ink} />
      <View style={tw`flex-1 gap-0.5`}>
        {Boolean(title) && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        {Boolean(text) && (
          <Text variant="small" color={ink}>
            {text}
          </Text>
        )}
        {action && (
          <Touch onPress={action.onPress} style={tw`-mb-3 -mt-1 justify-center self-start`}>
            <Text variant="label" color={ink} style={tw`underline`}>
              {action.title}
            </Text>
          </Touch>
        )}
      </View>
    </View>
  );
}
