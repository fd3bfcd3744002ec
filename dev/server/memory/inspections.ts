import { matchesFilter } from "@onceover/core";
import {
  byId,
  having,
  remove,
  replace,
  sliceBy,
  update,
  type Immediate,
  type Tables,
} from "./tables";

export function inspectionModels(
  tables: Tables,
): Immediate<"inspections" | "vehicles" | "discards"> {
  const { inspections, vehicles, discards } = tables;
  return {
    inspections: {
      add: (row, content) => inspections.push({ ...row, content }),
      find: (id) => inspections.find(having({ id })),
      findAll: (locationId, ids) =>
        inspections.filter(having({ locationId })).filter(({ id }) => ids.includes(id)),
      historyOf: (locationId, mva) => inspections.filter(having({ locationId, mva })),
      search(locationId, filter, slice) {
        const matching = inspections
          .filter(having({ locationId }))
          .flatMap(({ id, orderedAt, content }) => (content ? [{ id, orderedAt, content }] : []))
          .filter(({ content }) => matchesFilter(content.record, filter));
        return sliceBy("orderedAt", slice, matching);
      },
      update: (id, change) => update(inspections, { id }, change),
      updateContent: (id, change) =>
        void Object.assign(byId(inspections, id).content ?? {}, change),
      addFile(id, fileId, sha256) {
        const { content } = byId(inspections, id);
        if (content) content.files[fileId] ??= sha256;
        return content?.files;
      },
      markDeleted: (id, deletedAt) => update(inspections, { id }, { deletedAt, content: null }),
    },

    // A saved vehicle goes to the end, so the array stays in the order of its changes.
    vehicles: {
      save(summary, now) {
        const { locationId, mva } = summary;
        const latest = vehicles.findLast(having({ locationId }))?.changedAt.getTime() ?? 0;
        const changedAt = new Date(Math.max(now.getTime(), latest + 1));
        replace(vehicles, { locationId, mva }, { locationId, mva, summary, changedAt });
      },
      // Memory does not outlive a release.
      listOutdated: () => [],
      listChanged: (locationId, since, { after, limit }) =>
        vehicles
          .filter(having({ locationId }))
          .filter(({ changedAt }) => changedAt > since && (!after || changedAt < after.at))
          .reverse()
          .slice(0, limit),
    },

    discards: {
      add: (discard) => discards.push(discard),
      list: (before) => discards.filter(({ createdAt }) => createdAt < before),
      remove: (folder) => remove(discards, having({ folder })),
    },
  };
}
