import { Notice } from "@/components/ui";
import { rentalNotes } from "@/locales/mileageWording";
import { dayAndTimeText } from "@/locales/wording";

export function RentalNotes({ inspection }: { inspection: Parameters<typeof rentalNotes>[0] }) {
  return rentalNotes(inspection, dayAndTimeText).map((note) => (
    <Notice key={note} icon="alert-circle-outline" text={note} />
  ));
}
