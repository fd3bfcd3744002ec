import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { StoredImage } from "@/components/photos";
import { Card, Fact, Row } from "@/components/ui";
import { RADIUS, SIZE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";

interface StoreCardProps {
  store: {
    name: string;
    companyName: string;
    address: string;
    phone: string;
    logoPath?: string | null;
  };
  badge?: ReactNode;
  children?: ReactNode;
}

export function StoreCard({ store, badge, children }: StoreCardProps) {
  const { imageSources } = useServices();
  return (
    <Card role="group" aria-label={store.name}>
      <Row
        icon="storefront-outline"
        tone="secondary"
        leading={
          store.logoPath ? (
            <StoredImage {...imageSources.logo(store.logoPath)} label="" style={styles.logo} />
          ) : undefined
        }
        title={store.name}
        detail={store.companyName}
        badge={badge}
      />
      <Fact icon="location-outline" text={store.address} />
      <Fact icon="call-outline" text={store.phone} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.tile,
    backgroundColor: "white",
  },
});
