import type { Location, LocationRequest } from "@onceover/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ManagedLocation, PendingRequest } from "@/components/operator";
import {
  Chip,
  EmptyState,
  Header,
  IconButton,
  Inline,
  layout,
  Notice,
  PagedList,
  Screen,
  QueryFallback,
  useSearchField,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { operatorListQuery } from "@/hooks/queries/accounts";
import type { ScreenProps } from "@/constants/routes";
import { errorMessage } from "@/services/errors";

const LISTS = ["requests", "locations"] as const;
const ICONS = {
  requests: "file-tray-outline",
  locations: "storefront-outline",
  search: "search",
} as const;

export function OperatorReviewScreen({ navigation }: ScreenProps<"OperatorReview">) {
  const { t } = useTranslation();
  const { api } = useServices();
  const [shown, setShown] = useState<(typeof LISTS)[number]>("requests");
  const { q, field } = useSearchField(t("operator.search.title"), t("operator.search.placeholder"));
  const request = useInfiniteQuery(
    operatorListQuery<LocationRequest | Location>([shown, q], (cursor) =>
      shown === "requests" ? api.pendingRequests(cursor) : api.searchLocations(q, cursor),
    ),
  );
  const items = request.data ?? [];
  const emptyKind = shown === "locations" && q ? "search" : shown;

  return (
    <Screen>
      <Header
        isFirstScreen
        title={t("operator.title")}
        action={
          <IconButton
            icon="person-outline"
            label={t("profile.title")}
            onPress={() => navigation.navigate("Profile")}
          />
        }
      />
      <PagedList
        items={items}
        paging={request}
        top={
          <>
            <Inline role="radiogroup" aria-label={t("operator.title")} style={layout.wrap}>
              {LISTS.map((list) => (
                <Chip
                  key={list}
                  icon={ICONS[list]}
                  label={t(`operator.${list}.title`)}
                  isOn={list === shown}
                  onPress={() => setShown(list)}
                />
              ))}
            </Inline>
            {shown === "locations" && field}
            {request.isError && items.length > 0 && (
              <Notice icon="cloud-offline-outline" text={errorMessage(request.error)} />
            )}
          </>
        }
        renderItem={(item) =>
          "requester" in item ? (
            <PendingRequest request={item} />
          ) : (
            <ManagedLocation location={item} />
          )
        }
        empty={
          <QueryFallback request={request}>
            <EmptyState
              icon={ICONS[emptyKind]}
              title={t(`operator.${emptyKind}.emptyTitle`)}
              body={t(`operator.${emptyKind}.emptyBody`)}
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}
