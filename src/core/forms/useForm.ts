import { setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { ZodMiniType } from 'zod/mini';
import { toAppError, type AppError } from '../errors/AppError';

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Build it from the generated constants, so that the form and the server share each rule. */
  schema: ZodMiniType<Output>;
  onSubmit(values: Output): Promise<unknown>;
}

interface TextFieldBinding extends Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  ref(input: TextInput | null): void;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  hasFieldErrors: boolean;
  /** The last submission's error, unless it belongs to a field. */
  submitError: AppError | null;
  setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  getFieldError(name: keyof Values & string): string | undefined;
  /** With `nextName`, the keyboard's return key moves to that field. */
  bindTextField(name: keyof Values & string, nextName?: keyof Values & string): TextFieldBinding;
  /** If the first invalid field is a text field, it gets the focus, which scrolls it into view. */
  submitForm(): void;
  /** Clears errors and the dirty state, and restores `values` or else the initial values. */
  resetForm(values?: Values): void;
}

/** Formik with zod validation. Errors appear on submission, and a server error appears beside its field. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [serverError, setServerError] = useState<AppError | null>(null);
  const inputsByName = useRef(new Map<string, TextInput | null>()).current;
  const formik = useFormik<Values>({
    initialValues,
    validate: values =>
      (schema.safeParse(values).error?.issues ?? []).reduceRight<FormikErrors<Values>>(
        (errors, issue) => setIn(errors, String(issue.path[0]), issue.message),
        {},
      ),
    async onSubmit(values) {
      setServerError(null);
      await onSubmit(schema.parse(values)).catch(error => showServerError(toAppError(error)));
    },
  });

  function showServerError(error: AppError): void {
    setServerError(error);
    inputsByName.get(error.field ?? '')?.focus();
  }

  function setValue(name: string, value: unknown): void {
    setServerError(null);
    formik.setFieldValue(name, value);
  }

  function getFieldError(name: string): string | undefined {
    if (serverError?.field === name) {
      return serverError.message;
    }
    return formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    hasFieldErrors: Object.keys(formik.values).some(getFieldError),
    submitError: serverError?.field && serverError.field in initialValues ? null : serverError,
    setValue,
    getFieldError,
    bindTextField: (name, nextName) => ({
      ref(input) {
        inputsByName.set(name, input);
      },
      value: formik.values[name],
      error: getFieldError(name),
      onChangeText: text => setValue(name, text),
      ...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputsByName.get(nextName)?.focus(),
      }),
    }),
    submitForm() {
      if (!formik.isSubmitting) {
        const firstIssue = schema.safeParse(formik.values).error?.issues[0];
        inputsByName.get(String(firstIssue?.path[0]))?.focus();
        formik.handleSubmit();
      }
    },
    resetForm(values) {
      setServerError(null);
      formik.resetForm({ values });
    },
  };
}
