import { useTranslation } from "react-i18next";
import { EmptyHistory, InspectionCard, ListNotices } from "@/components/history";
import { Drafts, HomeHeader, HomeNotices, TodayCard } from "@/components/home";
import { Body, Button, Screen, SectionTitle, TextLink } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useInspections } from "@/hooks/useInspections";
import type { ScreenProps } from "@/constants/routes";
import { lastFinishedFirst } from "@/services/history";

const RECENT_COUNT = 5;

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const list = useInspections(lastFinishedFirst);

  return (
    <Screen
      footer={
        <Button
          large
          icon="barcode-outline"
          label={t("scanner.title")}
          onPress={() => navigation.navigate("Scanner")}
        />
      }
    >
      <HomeHeader />
      <Body joinsHeader onRefresh={() => Promise.race([list.request.refetch(), sync()])}>
        <TodayCard list={list} />
        <HomeNotices />
        <Drafts />
        <SectionTitle title={t("home.recent")}>
          <TextLink
            isInline
            label={t("home.seeAll")}
            onPress={() => navigation.navigate("History")}
          />
        </SectionTitle>
        <ListNotices list={list} />
        {list.rows.length === 0 && <EmptyHistory list={list} />}
        {list.rows.slice(0, RECENT_COUNT).map((row) => (
          <InspectionCard key={row.id} row={row} />
        ))}
      </Body>
    </Screen>
  );
}
