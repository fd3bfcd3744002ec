import { seed } from "../../dev/sample/seed";
import { serve } from "./site";

const [databaseUrl, mediaDirectory] = process.argv.slice(2);
const server = await serve({ databaseUrl, mediaDirectory });
await seed(server);
await server.close();
