import { runProgram } from "./commands";
import { TWITCH_ADDRESSES } from "./twitch/addresses";

await runProgram(TWITCH_ADDRESSES);
