import { useField } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { Field } from '../kit';

type Props = ComponentProps<typeof Field> & { name: string };

/** A `Field` of the surrounding Formik form. Its error shows from the first try at saving. */
export function FormField({ name, ...props }: Props): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<string>(name);
  return (
    <Field
      value={value}
      onChangeText={text => setValue(text)}
      error={touched && error}
      {...props}
    />
  );
}
