import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { layout } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import type { Size } from "@/device/types";
import { photoArrivalQuery } from "@/hooks/queries/photoArrival";
import type { InspectionRef } from "@/services/paths";
import { MissingPhoto } from "./MissingPhoto";
import { StoredImage, type StoredImageProps } from "./StoredImage";

export interface StoredPhoto {
  inspection: InspectionRef;
  /** Without a size, as for known damage, the loaded file tells it. */
  photo: { id: string } & Partial<Size>;
}

/** An inspection's photo: its `size`, its `image`, and a cover for its place while it is `missing`. */
export function useStoredPhoto(
  stored: StoredPhoto,
  copy: "thumb" | "full",
  imageProps: Pick<StoredImageProps, "label" | "fit" | "isZoomable">,
) {
  const { id, width, height } = stored.photo;
  const address = useServices().imageSources.photo(stored.inspection, id, copy);
  const [settled, setSettled] = useState<{ uri: string; size: Size | null }>();
  const [arrivedAt, setArrivedAt] = useState(0);
  const loadedSize = settled?.uri === address.uri ? settled.size : undefined;

  return {
    size: width && height ? { width, height } : loadedSize,
    image: (
      <StoredImage
        key={arrivedAt}
        {...address}
        {...imageProps}
        onSettled={(size) => setSettled({ uri: address.uri, size })}
        style={layout.overlay}
      />
    ),
    missing:
      loadedSize === null &&
      (address.isRemote ? (
        <AwaitedPhoto {...stored} onArrived={setArrivedAt} />
      ) : (
        <MissingPhoto reason="failed" />
      )),
  };
}

function AwaitedPhoto(props: StoredPhoto & { onArrived: (time: number) => void }) {
  const { inspection, photo, onArrived } = props;
  const { data: answer, dataUpdatedAt } = useQuery({
    ...photoArrivalQuery(useServices(), inspection.id, photo.id),
    enabled: useIsFocused(),
  });
  useEffect(() => {
    if (answer === "arrived") onArrived(dataUpdatedAt);
  }, [answer, dataUpdatedAt, onArrived]);
  return <MissingPhoto reason={answer === "arrived" ? undefined : answer} />;
}
