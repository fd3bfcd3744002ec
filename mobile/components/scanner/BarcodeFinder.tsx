import type { BarcodeScanningResult, BarcodeSettings } from "expo-camera";
import { notificationAsync } from "expo-haptics";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CameraFeed, Prompt } from "@/components/camera";
import { showWarning } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import type { CameraControl } from "@/hooks/useCamera";
import { createScanReader } from "@/services/scanning";

const MVA_BARCODES: BarcodeSettings = { barcodeTypes: ["code39", "code128"] };
const TIME_TO_AIM_AWAY_MS = 1500;

interface BarcodeFinderProps {
  camera: CameraControl;
  state: "looking" | "paused" | "found";
  onFound: (mva: string) => void;
}

export function BarcodeFinder({ camera, state, onFound }: BarcodeFinderProps) {
  const { t } = useTranslation();
  const [readScan] = useState(createScanReader);

  // Reads are ignored rather than switched off, which would restart Android's camera.
  const ignoresUntil = useRef(0);
  useEffect(() => {
    if (state === "looking") return;
    ignoresUntil.current = Infinity;
    return () => void (ignoresUntil.current = Date.now() + TIME_TO_AIM_AWAY_MS);
  }, [state]);

  function onRead(barcode: BarcodeScanningResult) {
    if (Date.now() < ignoresUntil.current) return;
    const result = readScan(barcode);
    if (result === "keepLooking") return;
    if (typeof result === "string") return showWarning(t(`scanner.${result}`));
    void notificationAsync();
    onFound(result.mva);
  }

  return (
    <View style={styles.finder}>
      <View
        testID="scanner-preview"
        style={[styles.finder, state === "found" && styles.aboveSheet]}
      >
        <CameraFeed
          camera={camera}
          subject="barcode"
          barcodeScannerSettings={MVA_BARCODES}
          onBarcodeScanned={onRead}
        >
          <View style={styles.aim}>
            <View testID="aiming-frame" style={[styles.frame, state === "found" && styles.found]} />
            {state === "looking" && <Prompt text={t("scanner.prompt")} />}
          </View>
        </CameraFeed>
      </View>
    </View>
  );
}

const FRAME_HEIGHT = 146;

const styles = StyleSheet.create({
  finder: { flex: 1, overflow: "hidden" },
  // The label stays in view, to be checked against the sheet that follows a read.
  aboveSheet: { top: "-32%" },
  // An iPhone reads Code 39 only across the middle of the picture.
  aim: { position: "absolute", top: "50%", left: "9%", right: "9%", marginTop: -FRAME_HEIGHT / 2 },
  frame: {
    height: FRAME_HEIGHT,
    borderWidth: 4,
    borderColor: "white",
    borderRadius: RADIUS.card,
    boxShadow: "0 0 0 1000px rgba(5, 7, 13, 0.55)",
  },
  found: { borderColor: CAMERA_COLORS.found },
});
