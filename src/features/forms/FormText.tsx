import type { ComponentProps, ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from '../../ui/Field';

type Props<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A form's text field. It has no `maxLength`, which would cut pasted text short without a word. */
export function FormText<Values extends FieldValues>({ control, name, ...input }: Props<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...input}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
