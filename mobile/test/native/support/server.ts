import { send } from "./http";

const getJson = async (url: string, headers = {}) =>
  JSON.parse((await send(url, { headers })).body.toString());

/** A new location, Harbor Street, with a manager and an employee. */
export const newTeam = () => getJson(`${process.env.BACKSTAGE_URL}/team`);

export const mailedCode = (email: string) => getJson(`${process.env.BACKSTAGE_URL}/code/${email}`);

export async function inspectionsOnServer({ apiUrl, locationId, token }) {
  const headers = { authorization: `Bearer ${token}` };
  return (await getJson(`${apiUrl}/inspections?locationId=${locationId}`, headers)).items;
}
