import { accounts } from "./accounts";
import { common } from "./common";
import { history } from "./history";
import { management } from "./management";
import { report } from "./report";
import { walkAround } from "./walkAround";

export const en = { ...common, ...walkAround, ...report, ...history, ...accounts, ...management };
