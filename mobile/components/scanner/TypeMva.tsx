import { mvaFromTyping } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field } from "@/components/ui";

export function TypeMva({ onTyped }: { onTyped: (mva: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [wasTried, setWasTried] = useState(false);
  const mva = mvaFromTyping(text);
  const submit = () => (mva ? onTyped(mva) : setWasTried(true));

  return (
    <>
      <Field
        label={t("scanner.mva")}
        hidesLabel
        icon="barcode-outline"
        placeholder={t("scanner.mvaPlaceholder")}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={wasTried && !mva ? t("scanner.invalidMva") : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={t("action.continue")} onPress={submit} />
    </>
  );
}
