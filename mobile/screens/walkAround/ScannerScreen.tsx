import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlashlightButton } from "@/components/camera";
import { BarcodeFinder, ScannedCar, TypeMva } from "@/components/scanner";
import { Button, Panel, Sheet, CameraLayout } from "@/components/ui";
import { useCamera } from "@/hooks/useCamera";
import type { ScreenProps } from "@/constants/routes";

export function ScannerScreen({ navigation }: ScreenProps<"Scanner">) {
  const { t } = useTranslation();
  const camera = useCamera();
  const isFocused = useIsFocused();
  const [mva, setMva] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const scanning = mva ? "found" : "looking";

  function scanAgain() {
    setMva(null);
    setIsTyping(false);
  }

  return (
    <CameraLayout
      title={t("scanner.title")}
      onClose={() => navigation.goBack()}
      action={<FlashlightButton camera={camera} />}
    >
      <BarcodeFinder camera={camera} state={isTyping ? "paused" : scanning} onFound={setMva} />
      <Panel>
        <Button
          variant="soft"
          icon="keypad-outline"
          label={t("scanner.type")}
          onPress={() => setIsTyping(true)}
        />
      </Panel>
      {isFocused && (mva || isTyping) && (
        <Sheet
          title={mva ?? t("scanner.type")}
          hidesTitle={mva !== null}
          isBackdropClear
          onClose={scanAgain}
        >
          {mva ? <ScannedCar mva={mva} onOtherMva={setMva} /> : <TypeMva onTyped={setMva} />}
        </Sheet>
      )}
    </CameraLayout>
  );
}
