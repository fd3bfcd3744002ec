import { accounts } from "./accounts";
import { capture } from "./capture";
import { common } from "./common";
import { damage } from "./damage";
import { history } from "./history";
import { management } from "./management";
import { mileage } from "./mileage";
import { report } from "./report";
import { uploads } from "./uploads";
import { walkAround } from "./walkAround";

export const en = {
  ...accounts,
  ...capture,
  ...common,
  ...damage,
  ...history,
  ...management,
  ...mileage,
  ...report,
  ...uploads,
  ...walkAround,
};
