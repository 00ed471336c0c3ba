import { Refusal } from '@boxing/core/refusal';
import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldValues, type Path, type UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldText } from '../../services/failureText';
import { FieldError, Segments, Text, TextField } from '../kit';
import { useLook } from '../theme';

/** The kit's fields for use inside a `FormProvider`. `name` is the field's dotted path. */

export function FormText({ name, ...props }: ComponentProps<typeof TextField> & { name: string }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      error={fieldText(t, error?.message)}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function BirthDateField(props: Partial<ComponentProps<typeof TextField>>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormText
      name="birthDate"
      label={t('coach.roster.birthDate')}
      placeholder={t('coach.roster.datePattern')}
      keyboardType="decimal-pad"
      {...props}
    />
  );
}

interface FormChoiceProps {
  name: string;
  label: string;
  options: { value: string; title: string }[];
}

export function FormChoice({ name, label, options }: FormChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Segments radio label={label} options={options} value={value} onChange={onChange} />
      <FieldError text={fieldText(t, error?.message)} />
    </View>
  );
}

/** Puts the server's objections beside the fields that they name. */
export function markRefusedFields<T extends FieldValues>(error: Error, setError: UseFormSetError<T>): void {
  for (const [path, message] of Object.entries((error instanceof Refusal && error.body.fields) || {}))
    setError(path as Path<T>, { message });
}
