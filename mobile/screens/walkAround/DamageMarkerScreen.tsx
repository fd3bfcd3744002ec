import { useEffect, useState } from "react";
import { PhotoMarker } from "@/components/marker";
import { clamp } from "@/components/photos";
import type { ScreenProps } from "@/constants/routes";
import { useDraft } from "@/hooks/useDraft";
import { pictures } from "@/services/walkAround";

export function DamageMarkerScreen({ navigation, route: { params } }: ScreenProps<"DamageMarker">) {
  const draft = useDraft(params.draftId);
  const markable = pictures(draft).filter(({ step }) => step !== "close_up");
  // A retake has a new id, but the same position.
  const [position, setPosition] = useState(markable.findIndex(({ id }) => id === params.pictureId));
  const index = clamp(position, 0, markable.length - 1);
  const picture = markable[index];

  // The only shot can turn out to be unreadable while the marker waits for it.
  useEffect(() => {
    if (!picture) navigation.goBack();
  }, [picture, navigation]);

  function turn(by: number) {
    navigation.setParams({ pinId: undefined });
    setPosition(index + by);
  }

  return (
    picture && (
      <PhotoMarker
        key={picture.id}
        draft={draft}
        picture={picture}
        pinId={params.pinId}
        index={index}
        count={markable.length}
        onTurn={turn}
      />
    )
  );
}
