export { common } from "./common";
export { format } from "./format";
export { people } from "./people";
export { attachments } from "./attachments";
export { taskRoute } from "./task-route";
export { assignments } from "./assignments";
export { inbox } from "./inbox";
