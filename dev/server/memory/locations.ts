import type {
  LocationOverview,
  LocationRequestRow,
  LocationRow,
} from "../../../backend/src/models";
import { byId, having, remove, sliceBy, update, type Immediate, type Tables } from "./tables";
import { contactOf } from "./teams";

const searchedText = ({ name, address, phone, company, managers }: LocationOverview) =>
  [
    name,
    address,
    phone,
    company.name,
    ...managers.flatMap((each) => [each.displayName, each.email]),
  ]
    .join(" ")
    .toLowerCase();

export function locationModels(
  tables: Tables,
): Immediate<"logos" | "companies" | "locations" | "locationRequests"> {
  const { logos, companies, locations, requests, memberships } = tables;

  function overviewOf(location: LocationRow) {
    const team = memberships.filter(having({ locationId: location.id, leftAt: null }));
    const managers = team.filter(having({ role: "manager" })).reverse();
    return {
      ...location,
      company: byId(companies, location.companyId),
      memberCount: team.length,
      managers: managers.map(({ userId: id }) => ({ id, ...contactOf(tables, id) })),
    };
  }

  const withRequesters = (filter: Partial<LocationRequestRow>) =>
    requests.filter(having(filter)).map((request) => ({
      ...request,
      companyName: request.companyId
        ? byId(companies, request.companyId).name
        : request.companyName,
      requester: contactOf(tables, request.requesterId),
    }));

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
      list({ ids, words = [] }, slice) {
        const matching = locations
          .filter(({ id }) => !ids || ids.includes(id))
          .map(overviewOf)
          .filter((each) => words.every((word) => searchedText(each).includes(word.toLowerCase())));
        return sliceBy("createdAt", slice, matching);
      },
      update: (id, change) => update(locations, { id }, change),
    },

    locationRequests: {
      add: (request) => requests.push(request),
      find: (id) => withRequesters({ id })[0],
      list: (filter, slice) => sliceBy("createdAt", slice, withRequesters(filter)),
      update: (id, change) => update(requests, { id }, change),
      dropRejectedLogos(before) {
        const old = requests.filter(({ createdAt }) => createdAt < before);
        update(old, { status: "rejected" }, { logoId: null });
      },
      removeAllOf: (requesterId) => remove(requests, having({ requesterId })),
    },
  };
}
