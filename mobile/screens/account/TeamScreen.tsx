import { LIMITS } from "@onceover/core";
import { useMutation, useQuery } from "@tanstack/react-query";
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
import { teamQuery } from "@/hooks/queries/accounts";
import { useLocation } from "@/hooks/useSession";
import { errorMessage } from "@/services/errors";

export function TeamScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { api } = services;
  const { id, name } = useLocation();
  const request = useQuery(teamQuery(services, id));
  const newInvite = useMutation({ mutationFn: () => api.createInvite(id) });
  const revocation = useMutation({ mutationFn: (code: string) => api.revokeInvite(id, code) });
  const removal = useMutation({ mutationFn: (userId: string) => api.removeMember(id, userId) });
  const [members, invites = []] = request.data ?? [];

  return (
    <Screen
      footer={
        members && (
          <Button
            icon="person-add-outline"
            label={t("team.newInvite")}
            onPress={() => newInvite.mutateAsync()}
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
          <MembersCard members={members} onRemove={(member) => removal.mutateAsync(member.id)} />
          <SectionTitle title={t("team.invites")} />
          {members.length >= LIMITS.seats && <Notice icon="people-outline" text={t("team.full")} />}
          {invites.map((invite) => (
            <InviteCard
              key={invite.code}
              invite={invite}
              onRevoke={() => revocation.mutateAsync(invite.code)}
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
