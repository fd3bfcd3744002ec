import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RetakeButton, RetakeHint, useLastTime } from "@/components/capture";
import { useBoxSize, type PagerProps } from "@/components/photos";
import { Button, CameraLayout, layout, Panel, useLeaveGuard } from "@/components/ui";
import { SchemeContext } from "@/contexts/ThemeContext";
import { useStack } from "@/hooks/useStack";
import { photoName } from "@/locales/wording";
import { isStamped, pictures, possibleDuplicates, type Picture } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { BeforeAndAfter, stackedHeight } from "./BeforeAndAfter";
import { MarkablePhoto } from "./MarkablePhoto";
import { MarkerNavigation } from "./MarkerNavigation";
import { PinEditor } from "./PinEditor";
import { SameDamageQuestion } from "./SameDamageQuestion";
import { useMarking } from "./useMarking";

interface PhotoMarkerProps extends PagerProps {
  draft: Draft;
  picture: Picture;
  /** The pin whose editor is open at first. */
  pinId?: string;
}

/** The damage marker for one photo. */
export function PhotoMarker({ draft, picture, pinId, ...pager }: PhotoMarkerProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const lastTime = useLastTime(draft, picture.step);
  const marking = useMarking(draft, picture.id, pinId);
  const { editing } = marking;
  const leaveQuestion = useLeaveGuard(marking.hasUnsavedWork);
  const [isComparing, setIsComparing] = useState(false);
  const [isFlipped, setIsFlipped] = useState(false);
  const { box, onLayout } = useBoxSize();

  const compared = isStamped(picture) && (!editing || isComparing) ? lastTime : null;
  const height = compared && box && isStamped(picture) ? stackedHeight(picture, box) : null;

  function hint() {
    if (compared && !height && isFlipped) return t("marker.pinch");
    if (editing) return t("marker.drag");
    return t(height ? "marker.tapLower" : "marker.tap");
  }

  function compare(isOn: boolean) {
    setIsComparing(isOn);
    setIsFlipped(isOn);
  }

  function panel() {
    if (!editing) return <MarkerNavigation {...pager} />;
    if (isComparing) {
      return (
        <Panel>
          <Button
            label={t("marker.backToPin", { number: editing.pin.number })}
            onPress={() => compare(false)}
          />
        </Panel>
      );
    }
    const known = possibleDuplicates(draft, editing.pin);
    return known.length > 0 ? (
      <SameDamageQuestion locationId={draft.locationId} known={known} editing={editing} />
    ) : (
      <PinEditor
        draft={draft}
        editing={editing}
        lastTime={lastTime}
        onCompare={() => compare(true)}
      />
    );
  }

  return (
    <CameraLayout
      title={photoName(pictures(draft), picture.id)}
      subtitle={isStamped(picture) ? hint() : undefined}
      onClose={() => stack.goBack()}
      action={<RetakeButton draft={draft} picture={picture} />}
    >
      <View onLayout={onLayout} style={layout.fill}>
        <SchemeContext value="dark">
          <BeforeAndAfter
            lastTime={compared}
            height={height}
            isFlipped={isFlipped}
            onFlip={setIsFlipped}
          >
            <MarkablePhoto
              draft={draft}
              picture={picture}
              marking={marking}
              onSwipe={pager.onTurn}
            />
          </BeforeAndAfter>
        </SchemeContext>
      </View>
      {!editing && isStamped(picture) && picture.problem && (
        <View style={styles.hint}>
          <RetakeHint draft={draft} picture={picture} />
        </View>
      )}
      {panel()}
      {leaveQuestion}
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 10, paddingVertical: 6 },
});
