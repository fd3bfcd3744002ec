import { useTranslation } from "react-i18next";
import { Card, Row, SectionTitle } from "@/components/ui";

const IDEAS = [
  { id: "wheels", icon: "disc-outline", tone: "primary" },
  { id: "windshield", icon: "car-outline", tone: "secondary" },
  { id: "roof", icon: "arrow-up-circle-outline", tone: "success" },
  { id: "backSeats", icon: "people-outline", tone: "warning" },
  { id: "keys", icon: "key-outline", tone: "primary" },
] as const;

/** What the steps miss and renters dispute. A tap opens the camera with that prompt. */
export function ExtraIdeas({ onChoose }: { onChoose: (prompt: string) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("extras.ideasTitle")} />
      <Card>
        {IDEAS.map(({ id, icon, tone }) => {
          const prompt = t(`extras.ideas.${id}.prompt`);
          return (
            <Row
              key={id}
              icon={icon}
              tone={tone}
              title={t(`extras.ideas.${id}.name`)}
              detail={prompt}
              onPress={() => onChoose(prompt)}
            />
          );
        })}
      </Card>
    </>
  );
}
