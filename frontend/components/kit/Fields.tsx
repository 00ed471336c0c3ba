import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View, type TextInputProps } from 'react-native';
import { useLook } from '../theme';
import { TYPE_SCALE } from '../theme/type';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** What a field's `ref` holds. */
export type FieldHandle = TextInput;

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<FieldHandle>;
  icon?: IconName;
  /** A unit or a button, inside the box. */
  trailing?: ReactNode;
}

function InputBox(props: InputProps & { box: string; invalid?: boolean }): ReactNode {
  const { label, icon, trailing, box, invalid, style, onFocus, onBlur, ...rest } = props;
  const { tw, colors, dark } = useLook();
  const [focused, setFocused] = useState(false);
  const { fontSize, fontFamily } = TYPE_SCALE.body;
  const border = invalid ? 'border-error' : focused ? 'border-green' : 'border-line';
  return (
    <View style={tw.style('min-h-13 flex-row items-center gap-2.5 border', box, border)}>
      {icon && <Icon name={icon} size={22} color={focused ? 'green' : 'quiet'} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.green}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        // The box's border shows the focus, in place of the browser's outline.
        style={[
          tw`min-w-0 flex-1 self-stretch py-3 text-text`,
          { fontSize, fontFamily, outlineStyle: 'solid', outlineWidth: 0 },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

export function FieldError({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <Text role="alert" variant="small" color="error">
      {text}
    </Text>
  );
}

export function TextField({
  error,
  hint,
  ...rest
}: InputProps & { error?: string; hint?: string }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label" aria-hidden>
        {rest.label}
      </Text>
      <InputBox
        accessibilityHint={error ?? hint}
        {...rest}
        box="rounded-xl bg-field px-3.5"
        invalid={Boolean(error)}
      />
      <FieldError text={error} />
      {hint && !error && (
        <Text variant="small" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  busy?: boolean;
}

/** `trailing` stands beside the box: the place for a filter button. */
export function SearchField({ busy, trailing, ...rest }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useLook();
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1`}>
        <InputBox
          role="searchbox"
          icon="search"
          placeholder={rest.label}
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          enterKeyHint="search"
          {...rest}
          box="rounded-2xl bg-card pl-4 pr-1 lifted"
          trailing={
            <View style={tw`flex-row items-center`}>
              {busy && <ActivityIndicator aria-label={t('common.loading')} color={colors.green} />}
              {rest.value !== '' && (
                <IconButton
                  bare
                  icon="close"
                  color="quiet"
                  label={t('common.clear')}
                  onPress={() => rest.onChangeText('')}
                />
              )}
            </View>
          }
        />
      </View>
      {trailing}
    </View>
  );
}
