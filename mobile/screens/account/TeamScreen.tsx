import { LIMITS } from "@onceover/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { InviteCard, MembersCard } from "@/components/team";
import {
  Body,
  Button,
  EmptyState,
  Header,
  Notice,
  Screen,
  SectionTitle,
  QueryFallback,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useAfterChange } from "@/hooks/useAfterChange";
import { useLocation } from "@/hooks/useSession";
import { errorMessage } from "@/services/errors";

export function TeamScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const afterChange = useAfterChange();
  const { id, name } = useLocation();
  const request = useQuery({
    queryKey: ["team", id],
    queryFn: () => Promise.all([api.members(id), api.invites(id)]),
  });
  const [members, invites = []] = request.data ?? [];

  return (
    <Screen
      footer={
        members && (
          <Button
            icon="person-add-outline"
            label={t("team.newInvite")}
            onPress={() => afterChange(api.createInvite(id))}
          />
        )
      }
    >
      <Header title={t("team.title")} subtitle={name} />
      {members ? (
        <Body onRefresh={request.refetch}>
          {request.isError && (
            <Notice icon="cloud-offline-outline" text={errorMessage(request.error)} />
          )}
          <MembersCard
            members={members}
            onRemove={(member) => afterChange(api.removeMember(id, member.id))}
          />
          <SectionTitle title={t("team.invites")} />
          {members.length >= LIMITS.seats && <Notice icon="people-outline" text={t("team.full")} />}
          {invites.map((invite) => (
            <InviteCard
              key={invite.code}
              invite={invite}
              onRevoke={() => afterChange(api.revokeInvite(id, invite.code))}
            />
          ))}
          {invites.length === 0 && (
            <EmptyState
              icon="ticket-outline"
              title={t("team.noInvitesTitle")}
              body={t("team.noInvitesBody")}
            />
          )}
        </Body>
      ) : (
        <QueryFallback request={request} />
      )}
    </Screen>
  );
}
