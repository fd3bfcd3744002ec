import type { LocationRequestRow, LocationRow } from "../../../backend/src/models";
import { byId, having, remove, sliceBy, update, type Immediate, type Tables } from "./tables";
import { contactOf } from "./teams";

export function locationModels(
  tables: Tables,
): Immediate<"logos" | "companies" | "locations" | "locationRequests"> {
  const { logos, companies, locations, requests, memberships } = tables;

  function overviewOf(location: LocationRow) {
    const team = memberships.filter(having({ locationId: location.id, leftAt: null }));
    const manager = team.findLast(({ role }) => role === "manager");
    return {
      ...location,
      company: byId(companies, location.companyId),
      memberCount: team.length,
      manager: manager ? contactOf(tables, manager.userId) : null,
    };
  }

  const withRequesters = (filter: Partial<LocationRequestRow>) =>
    requests
      .filter(having(filter))
      .map((request) => ({ ...request, requester: contactOf(tables, request.requesterId) }));

  const isUsed = (id: string) => [...companies, ...requests].some(({ logoId }) => logoId === id);

  return {
    logos: {
      add: (logo) => logos.push(logo),
      listUnused: (before) =>
        logos.filter(({ id, createdAt }) => createdAt < before && !isUsed(id)),
      remove: (id) => remove(logos, having({ id })),
    },

    companies: {
      add: (company) => companies.push(company),
      findAll: (ids) => companies.filter(({ id }) => ids.includes(id)),
      update: (id, change) => update(companies, { id }, change),
    },

    locations: {
      add: (location) => locations.push(location),
      list({ ids }, slice) {
        const matching = locations.filter(({ id }) => !ids || ids.includes(id));
        return sliceBy("createdAt", slice, matching).map(overviewOf);
      },
      update: (id, change) => update(locations, { id }, change),
    },

    locationRequests: {
      add: (request) => requests.push(request),
      find: (id) => withRequesters({ id })[0],
      list: (filter, slice) => sliceBy("createdAt", slice, withRequesters(filter)),
      update: (id, change) => update(requests, { id }, change),
      removeAllOf: (requesterId) => remove(requests, having({ requesterId })),
    },
  };
}
