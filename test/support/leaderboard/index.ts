import { createServer } from "node:http";
import { listenOnLoopback } from "../loopback";

const TEAM_GROUP = 900_000;

export const ladderStats = (fields = {}) => ({
  leaderboard_id: 1,
  wins: 40,
  losses: 31,
  streak: -1,
  rank: 2140,
  ranktotal: 39_000,
  ranklevel: 1,
  rating: 1312,
  lastmatchdate: 1_798_000_000,
  ...fields,
});

function personalStats(id, { alias, stats }) {
  const groupId = id + 7;
  const member = { profile_id: id, alias, personal_statgroup_id: groupId, country: "de" };
  const mate = { profile_id: 1, alias: "teammate", personal_statgroup_id: 8, country: "se" };
  return {
    result: { code: 0, message: "SUCCESS" },
    statGroups: [
      { id: TEAM_GROUP, members: [mate, member] },
      { id: groupId, members: [member] },
    ],
    leaderboardStats: [
      { ...ladderStats({ rank: 1, rating: 2500 }), statgroup_id: TEAM_GROUP },
      ...stats.map((ladder) => ({ ...ladder, statgroup_id: groupId })),
    ],
  };
}

/** The game's leaderboard service. Set `fault` to "hang" or `{status, headers, text}`. */
export async function startFakeLeaderboard() {
  const leaderboard = {
    players: { 123: { alias: "mossy_keep", stats: [ladderStats()] }, 456: { alias: "newcomer", stats: [] } },
    requests: [],
    fault: null,
  };
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://leaderboard");
    leaderboard.requests.push({ query: Object.fromEntries(searchParams), headers: request.headers });
    const { fault } = leaderboard;
    if (fault === "hang") return;
    if (fault) return response.writeHead(fault.status, fault.headers).end(fault.text);
    if (pathname !== "/community/leaderboard/getPersonalStat" || searchParams.get("title") !== "age4")
      return response.writeHead(404).end();
    const [id] = JSON.parse(searchParams.get("profile_ids"));
    const player = leaderboard.players[id];
    const unknown = { result: { code: 9, message: "UNKNOWN_PROFILE_IDS" } };
    response.end(JSON.stringify(player ? personalStats(id, player) : unknown));
  });
  const { url, stop } = await listenOnLoopback(server);
  return Object.assign(leaderboard, { url: `${url}/community/leaderboard`, stop });
}
