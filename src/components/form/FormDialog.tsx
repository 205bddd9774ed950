import { Formik, type FormikProps, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod/mini';
import type { Action } from '../../hooks';
import { validateWith } from '../../utils/validate';
import {
  Button,
  DialogActions,
  DialogBody,
  DialogFrame,
  ErrorBanner,
} from '../kit';

type Props<Values> = {
  title: string;
  /** The schema that the server checks the same values with. */
  schema: z.ZodMiniType;
  initialValues: Values;
  save: Action<[Values]>;
  /** In place of "Save". */
  saveLabel?: string;
  onClose: () => void;
  children: (form: FormikProps<Values>) => ReactNode;
};

/** A short form that closes once it is saved, and keeps what was typed if it is not. */
export function FormDialog<Values extends FormikValues>({
  title,
  schema,
  initialValues,
  save,
  saveLabel,
  onClose,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame title={title} onClose={onClose}>
      <Formik
        initialValues={initialValues}
        validate={validateWith(schema)}
        onSubmit={async values =>
          !save.busy && (await save.run(values)) && onClose()
        }
      >
        {form => (
          <DialogBody
            title={title}
            footer={
              <>
                <ErrorBanner error={save.error} />
                <DialogActions>
                  <Button
                    variant="secondary"
                    label={t('cancel')}
                    onPress={onClose}
                  />
                  <Button
                    label={saveLabel ?? t('save')}
                    busy={save.busy}
                    onPress={form.handleSubmit}
                  />
                </DialogActions>
              </>
            }
          >
            {children(form)}
          </DialogBody>
        )}
      </Formik>
    </DialogFrame>
  );
}
