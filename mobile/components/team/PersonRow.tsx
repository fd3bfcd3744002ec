import type { Member } from "@onceover/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Row, Text } from "@/components/ui";
import { nameOf } from "@/locales/accessWording";

/** With the e-mail address, which tells apart two people of one name. */
export function PersonRow({ person, trailing }: { person: Member; trailing: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={nameOf(person)} />}
      title={nameOf(person)}
      detail={person.displayName ? person.email : t("team.notSignedIn")}
      trailing={trailing}
    >
      <Text variant="label" color={person.role === "manager" ? "secondary" : "quiet"}>
        {t(`role.${person.role}`)}
      </Text>
    </Row>
  );
}
