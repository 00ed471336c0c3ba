import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Text, Touch } from '../kit';
import { useLook } from '../theme';

/** The commonest in surnames come first, since a narrow phone has to scroll for the last ones. */
const LETTERS = [...'әқғұіөүңһ'];

/** A browser would move the focus from the field to the key, which closes the keyboard. */
const KEEP_FOCUS = Platform.OS === 'web' && {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};

/** Keys for the letters that a Russian keyboard lacks. */
export function KazakhLetters({ onPress }: { onPress: (letter: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={tw`-mx-5 -my-2 shrink-0 grow-0`}
    >
      <View role="group" aria-label={t('search.kazakhLetters')} style={tw`flex-row px-4.25`} {...KEEP_FOCUS}>
        {LETTERS.map((letter) => (
          <Touch
            key={letter}
            haptic
            onPress={() => onPress(letter)}
            style={tw`min-w-11 justify-center px-0.75`}
          >
            <View style={tw`rounded-xl border border-line bg-card py-1`}>
              <Text variant="title" center>
                {letter}
              </Text>
            </View>
          </Touch>
        ))}
      </View>
    </ScrollView>
  );
}
