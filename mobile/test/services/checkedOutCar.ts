import { inspectAndUpload } from "../support";

export const isCarLookUp = ({ route }) => route.startsWith("GET /vehicles/");

/** The manager has checked A12345 out at 48213, and a teammate's phone has synced since. */
export async function afterCheckOut({ newStore, teammatePhone }) {
  const { store, phone: managerPhone } = await newStore();
  const checkOut = await inspectAndUpload(managerPhone, { mileage: 48213 });
  return { store, managerPhone, checkOut, phone: await teammatePhone(store) };
}
