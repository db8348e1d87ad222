export const welcome = {
  name: "Scenelamp",
  headline: "Your OBS control room, one tap away",
  tryDemo: "Try demo",
  signIn: "Sign in / Create account",
  connectWithoutAccount: "Connect without account",
  scenes: { title: "Every scene, live", detail: "See each scene before you switch to it." },
  sources: { title: "Any source in one tap", detail: "Pin a camera or an overlay, however deep it sits." },
  local: { title: "Straight over your Wi-Fi", detail: "Live control never passes through the internet." },
  independent: "Scenelamp is independent of, and not affiliated with, OBS or Twitch.",
  about: "About",
  version: "Version {{version}} · for OBS Studio 28 or newer",
};
