export { auth } from "./auth";
export { common } from "./common";
export { errors } from "./errors";
export { exercises } from "./exercises";
export { harmony } from "./harmony";
export { notation } from "./notation";
export { outbox } from "./outbox";
export { settings } from "./settings";
