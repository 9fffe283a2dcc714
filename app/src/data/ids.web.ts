// Plain http, as on a home network, has no `crypto.randomUUID`.
export { v4 as newId } from "uuid";
