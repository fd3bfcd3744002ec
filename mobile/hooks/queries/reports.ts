import { queryOptions } from "@tanstack/react-query";
import type { Services } from "@/services";

export const reportQuery = ({ reports }: Services, id: string) =>
  queryOptions({
    queryKey: ["report", id],
    queryFn: () => reports.make(id).then(() => id),
    gcTime: 0,
  });
