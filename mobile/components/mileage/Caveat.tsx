import { Text } from "@/components/ui";

export function Caveat({ text }: { text?: string }) {
  return (
    text && (
      <Text variant="caption" color="quiet" centered>
        {text}
      </Text>
    )
  );
}
