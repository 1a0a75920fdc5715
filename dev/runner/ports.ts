// Lets several checkouts run side by side.
const offset = Number(process.env.PORT_OFFSET ?? 0);

export const PORTS = { api: 4000 + offset, app: 8081 + offset, viewer: 8082 + offset };
