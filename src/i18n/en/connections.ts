export const connections = { title: "Connect to OBS" };
