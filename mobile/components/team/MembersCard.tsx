import { LIMITS, type Member } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Badge, Card, IconButton, SectionTitle, Segments, Text, useConfirm } from "@/components/ui";
import { usePalette } from "@/contexts/ThemeContext";
import { useUser } from "@/hooks/useSession";
import { nameOf } from "@/locales/accessWording";
import { PersonRow } from "./PersonRow";

interface MembersCardProps {
  members: Member[];
  onRemove: (member: Member) => Promise<unknown>;
}

const managersFirst = (a: Member, b: Member) =>
  Number(b.role === "manager") - Number(a.role === "manager");

export function MembersCard({ members, onRemove }: MembersCardProps) {
  const { t } = useTranslation();
  const { primary, border } = usePalette();
  const user = useUser();
  const { ask, sheet } = useConfirm();

  function distinctName(member: Member) {
    const hasNamesake = members.some(
      (other) => other !== member && nameOf(other) === nameOf(member),
    );
    return hasNamesake ? `${nameOf(member)} (${member.email})` : nameOf(member);
  }

  const askToRemove = (member: Member) =>
    ask({
      title: t("team.removeTitle", { name: distinctName(member) }),
      body: t("team.removeBody"),
      confirmLabel: t("team.removeConfirm"),
      onConfirm: () => onRemove(member),
    });

  return (
    <Card>
      <SectionTitle title={t("team.members")}>
        <Text variant="caption" color="quiet">
          {t("team.seats", { taken: members.length, seats: LIMITS.seats })}
        </Text>
      </SectionTitle>
      <Segments
        colors={Array.from({ length: LIMITS.seats }, (_, seat) =>
          seat < members.length ? primary : border,
        )}
      />
      {[...members].sort(managersFirst).map((member) => (
        <PersonRow
          key={member.id}
          person={member}
          trailing={
            member.id === user.id ? (
              <Badge text={t("team.you")} />
            ) : (
              <IconButton
                icon="person-remove-outline"
                tone="quiet"
                label={t("team.remove", { name: distinctName(member) })}
                onPress={() => askToRemove(member)}
              />
            )
          }
        />
      ))}
      {sheet}
    </Card>
  );
}
