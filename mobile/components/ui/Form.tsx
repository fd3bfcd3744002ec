import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Submission } from "@/hooks/useServerForm";
import { translateMessage } from "@/locales";
import { Button } from "./Button";
import { Field, type FieldProps } from "./Field";
import { Notice } from "./Notice";

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  form: { control: Control<Values> };
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({
  form,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onBlur, onChange } = field;
  const message = fieldState.error?.message;
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      error={message && translateMessage(message)}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** The form's main button, under any failure that belongs to no one field. */
export function SubmitButton({ form, label }: { form: Submission; label: string }) {
  const { t } = useTranslation();
  return (
    <>
      {form.failure && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={translateMessage(form.failure.message)}
        />
      )}
      <Button
        label={form.failure?.isTransient ? t("action.tryAgain") : label}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
