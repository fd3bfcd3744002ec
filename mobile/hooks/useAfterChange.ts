import { useQueryClient } from "@tanstack/react-query";
import { showSuccess } from "@/components/ui";

/** Waits for a write to the server, then brings every list on screen up to date. */
export function useAfterChange() {
  const queries = useQueryClient();
  return async (write: Promise<unknown>, confirmation?: string) => {
    await write;
    await queries.invalidateQueries();
    if (confirmation) showSuccess(confirmation);
  };
}
