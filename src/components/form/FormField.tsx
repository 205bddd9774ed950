import { useField, useFormikContext } from 'formik';
import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import { Platform, type TextInput } from 'react-native';
import { useLatest } from '../../hooks/useLatest';
import { Field } from '../kit';

type Props = ComponentProps<typeof Field> & { name: string };

// In a browser, Enter would otherwise drop the focus and with it the keyboard's place in the form.
const keptOnEnter = Platform.select({ web: { blurOnSubmit: false } });

/** A `Field` of the surrounding Formik form. Its error shows from the first try at saving. */
export function FormField({ name, ...props }: Props): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<string>(name);
  const { values, errors, submitCount, isSubmitting } =
    useFormikContext<Record<string, unknown>>();
  const input = useRef<TextInput>(null);
  const firstWrong = useLatest(Object.keys(values).find(key => errors[key]));
  // The focus brings the first wrong field into view, however far above Save it is.
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting && firstWrong.current === name) {
      input.current?.focus();
    }
  }, [submitCount, isSubmitting, firstWrong, name]);

  return (
    <Field
      ref={input}
      value={value}
      onChangeText={text => setValue(text)}
      error={touched && error}
      {...keptOnEnter}
      {...props}
    />
  );
}
