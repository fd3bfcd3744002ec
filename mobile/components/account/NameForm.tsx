import { displayNameSchema } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormField, SubmitButton } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import { useUser } from "@/hooks/useSession";

const nameSchema = z.object({ displayName: displayNameSchema });

export function NameForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?: () => void }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const form = useServerForm({
    schema: nameSchema,
    initial: { displayName: useUser().displayName },
    send: ({ displayName }) => account.rename(displayName).then(onSaved),
  });
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label={t("name.label")}
        icon="person-outline"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
