import type {
  BadgeArt,
  ChatMessage,
  ChatStatus,
  Refusal,
  Removal,
  StreamEvent,
} from "@scenelamp/contract/chat";

export type Stop = () => void;

/** Where chat comes from. The errors that it throws hold no secret and may be logged. */
export interface ChatSource {
  /** Needs nobody's consent, and reconnects by itself. */
  read(channel: string, listener: ChannelListener): Stop;
  /** Null on a server without Twitch credentials. */
  app: TwitchApp | null;
}

export interface ChannelListener {
  joined(channelId: string): void;
  lost(why: Exclude<ChatStatus["feed"], "joining" | "live">): void;
  message(message: ChatMessage): void;
  removal(removal: Removal): void;
  event(event: StreamEvent): void;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** A user's consent, as calls to Twitch use it. */
export interface Grant {
  userId: string;
  accessToken(): string;
  /** For when Twitch rejects the access token. Gives false once the consent itself has ended. */
  renew(): Promise<boolean>;
}

export interface FollowListener {
  /** The same follow may come more than once. */
  follow(event: StreamEvent): void;
  denied(): void;
  /** Twitch has ended the subscription, and the consent may be gone too. */
  revoked(): void;
}

/** What takes an application registered with Twitch. */
export interface TwitchApp {
  /** Later sets replace badges of earlier ones. They come apart because all channels share the large first one. */
  badges(channelId: string): Promise<BadgeArt[]>;
  /** Whether the browser may be sent there after the consent page. */
  mayReturnTo(url: string): boolean;
  consentUrl(state: string, redirectUri: string): string;
  exchange(code: string, redirectUri: string): Promise<{ userId: string; login: string; tokens: Tokens }>;
  /** Gives null if the consent has ended, and throws if Twitch could not say. */
  refresh(refreshToken: string): Promise<Tokens | null>;
  isValid(accessToken: string): Promise<boolean>;
  revoke(accessToken: string): Promise<void>;
  /** Sends at most once, and gives null only if Twitch says that it was sent. */
  post(grant: Grant, channelId: string, text: string, deadline: AbortSignal): Promise<Refusal | null>;
  watchFollows(grant: Grant, channelId: string, listener: FollowListener): Stop;
}
