import type { InspectionKind } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { KIND_STYLES } from "@/constants/kinds";
import { useServices } from "@/contexts/ServicesContext";
import { useDrafts } from "@/hooks/useDraft";
import { useLocation, useStartBlock } from "@/hooks/useSession";
import { useResetAboveHome, routesForDraft } from "@/hooks/useStack";
import { errorMessage } from "@/services/errors";
import type { KnownVehicle } from "@/services/fleet";

interface StartButtonsProps {
  known: KnownVehicle;
  offersBothKinds?: boolean;
}

/** Resume if the car has a draft, then the likelier kind of inspection first. */
export function StartButtons({ known, offersBothKinds }: StartButtonsProps) {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  const resetAboveHome = useResetAboveHome();
  const location = useLocation();
  const block = useStartBlock();
  const draft = useDrafts().find(({ mva }) => mva === known.vehicle.mva);
  const [failure, setFailure] = useState<string>();

  const isOut = known.vehicle.lastInspection?.kind === "checkout";
  const kinds: InspectionKind[] = isOut ? ["checkin", "checkout"] : ["checkout", "checkin"];
  const offered = offersBothKinds ? kinds : kinds.slice(0, draft ? 0 : 1);
  const refusal = block ? t(`block.${block}`) : failure;

  const start = (kind: InspectionKind) =>
    walkAround.start(location, kind, known).then(
      (started) => resetAboveHome(routesForDraft(started)),
      (error: unknown) => setFailure(errorMessage(error)),
    );

  return (
    <>
      {refusal && <Notice tone="error" icon="lock-closed-outline" text={refusal} />}
      {draft && (
        <Button
          icon="play"
          label={t(`scanner.resume.${draft.kind}`)}
          onPress={() => resetAboveHome(routesForDraft(draft))}
        />
      )}
      {!block &&
        offered.map((kind, index) => (
          <Button
            key={kind}
            variant={index === 0 && !draft ? "main" : "soft"}
            icon={KIND_STYLES[kind].icon}
            label={t(`scanner.start.${kind}`)}
            onPress={() => start(kind)}
          />
        ))}
    </>
  );
}
