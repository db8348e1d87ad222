import { CREDENTIALS, failure } from "./oauth";
import { channelWithId, idOf } from "./users";

/** Twitch has hundreds of global badges, most of them for past events. */
const EVENT_BADGES = Array.from({ length: 300 }, (_, index) => [`event-${index}`, "1", `Event ${index}`]);

/** The Helix calls that the server makes, at the paths where twurple looks for a mock. */
export function createHelix({ url, oauth, irc, eventSub }) {
  const posts = [];

  const authorized = (answer) => (request) => {
    const consent = request.headers["client-id"] === CREDENTIALS.clientId && oauth.consentOf(request.headers);
    return consent ? answer(request, consent) : failure(401, "Invalid OAuth token");
  };

  const badges = (...sets) => ({
    json: {
      data: sets.map(([set_id, id, title]) => ({
        set_id,
        versions: [{ id, title, image_url_2x: `${url}/art/${set_id}` }],
      })),
    },
  });

  function post({ body: { broadcaster_id, sender_id, message } }, { login, scopes }) {
    if (!scopes.includes("user:write:chat") || sender_id !== idOf(login))
      return failure(401, "The sender must have authorized the app");
    const channel = channelWithId(broadcaster_id);
    if (!channel || !message) return failure(400, "Missing required parameter");
    if ([...message].length > 500) return failure(422, "The message is too large");
    posts.push(message);
    const message_id = irc.controls.say(login, message, {
      channel,
      badges: login === channel ? "broadcaster/1" : "",
    });
    return { json: { data: [{ message_id, is_sent: true, drop_reason: null }] } };
  }

  return {
    controls: { posts },
    routes: {
      "POST /mock/chat/messages": authorized(post),
      "GET /mock/chat/badges/global": authorized(() =>
        badges(
          ["broadcaster", "1", "Broadcaster"],
          ["moderator", "1", "Moderator"],
          ["subscriber", "0", "Subscriber"],
          ...EVENT_BADGES,
        ),
      ),
      "GET /mock/chat/badges": authorized(() => badges(["subscriber", "0", "Lamplighter"])),
      "GET /mock/channels/followers": authorized(({ query }) => ({
        json: {
          total: eventSub.followers.length,
          data: eventSub.followers.slice(0, query.first ?? 20),
          pagination: {},
        },
      })),
      "POST /eventsub/subscriptions": authorized(eventSub.subscribe),
      "DELETE /eventsub/subscriptions": authorized(() => ({ status: 204 })),
    },
  };
}
