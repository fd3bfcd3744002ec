import type { InspectionKind } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StartBlockNotice } from "@/components/locations";
import { Button, Notice } from "@/components/ui";
import { KIND_STYLES } from "@/constants/kinds";
import { useServices } from "@/contexts/ServicesContext";
import { useDrafts } from "@/hooks/useDraft";
import { useLocation, useStartBlock } from "@/hooks/useSession";
import { routesForDraft, useResetAboveHome } from "@/hooks/useStack";
import { errorMessage } from "@/services/errors";
import type { KnownVehicle } from "@/services/fleet";
import { isOvertaken } from "@/services/walkAround";
import { ClockNotice } from "./ClockNotice";
import { ResumeButton } from "./ResumeButton";

interface StartButtonsProps {
  known: KnownVehicle;
  offersBothKinds?: boolean;
}

/** The likelier kind of inspection leads, unless the car has a draft that is still current. */
export function StartButtons({ known, offersBothKinds }: StartButtonsProps) {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  const resetAboveHome = useResetAboveHome();
  const location = useLocation();
  const block = useStartBlock();
  const draft = useDrafts().find(({ mva }) => mva === known.vehicle.mva);
  const [replacingWith, setReplacingWith] = useState<InspectionKind>();
  const [failure, setFailure] = useState<string>();

  const resumes = draft !== undefined && !isOvertaken(draft, known.vehicle);
  const isOut = known.vehicle.lastInspection?.kind === "checkout";
  const kinds: InspectionKind[] = isOut ? ["checkin", "checkout"] : ["checkout", "checkin"];
  const offered = offersBothKinds ? kinds : kinds.slice(0, resumes ? 0 : 1);

  async function start(kind: InspectionKind) {
    try {
      resetAboveHome(routesForDraft(await walkAround.start(location, kind, known)));
    } catch (error) {
      setReplacingWith(undefined);
      return setFailure(errorMessage(error));
    }
    if (draft) await walkAround.discard(draft);
  }

  // Asked in place, since this may be in a sheet already.
  if (replacingWith) {
    return (
      <>
        <Notice icon="trash-outline" text={t("draft.replaceBody")} />
        <Button
          variant="soft"
          tone="error"
          label={t("draft.replaceConfirm")}
          onPress={() => start(replacingWith)}
        />
        <Button
          variant="soft"
          label={t("draft.keep")}
          onPress={() => setReplacingWith(undefined)}
        />
      </>
    );
  }

  return (
    <>
      <StartBlockNotice />
      {failure && !block && <Notice tone="error" icon="alert-circle-outline" text={failure} />}
      {!known.history.previousMileageOffline && <ClockNotice />}
      {resumes && <ResumeButton draft={draft} />}
      {!block &&
        offered.map((kind, index) => (
          <Button
            key={kind}
            variant={index === 0 && !resumes ? "main" : "soft"}
            icon={KIND_STYLES[kind].icon}
            label={t(`scanner.start.${kind}`)}
            onPress={() => (draft ? setReplacingWith(kind) : start(kind))}
          />
        ))}
      {draft && !resumes && (
        <ResumeButton draft={draft} laterInspection={known.history.previousInspection} />
      )}
    </>
  );
}
