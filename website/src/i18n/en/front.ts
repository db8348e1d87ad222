export const front = {
  title: "A tablet and phone remote for OBS Studio",
  needs: "For OBS Studio 28 and newer",
  headline: "Your OBS control room,",
  headlineEnd: "one tap away",
  pitch:
    "Switch scenes, show sources and mix audio from a tablet or phone, without leaving your game. Straight over your Wi-Fi.",
  create: "Create a free account",
  trial:
    "No password and no card. When the trial ends, your synced settings turn read-only, and OBS control keeps working.",
  pictures: {
    tablet: "The control room on a tablet: the program picture, scenes, sources, the mixer and chat",
    phone: "The deck on a phone: Live, Rec, Mic and Desktop buttons above a scene column and tiles",
    scenes: "Six scenes with their pictures, one of them marked as on air",
    sources: "A list of sources, each with a star to pin it and an eye to show or hide it",
  },
  room: {
    name: "Control room",
    title: "See what is on air. Change it with one tap.",
    detail:
      "The whole show fits on one tablet screen. It talks to OBS directly, so live control never passes through the internet.",
    scenes: {
      title: "Every scene, live",
      detail:
        "Thumbnails keep up with OBS, so you see a scene before your viewers do. The one on air wears the red tally.",
    },
    sources: {
      title: "Any source in one tap",
      detail: "Show or hide a camera or an overlay, however deep it sits. Pin your favourites to the top.",
    },
  },
  deck: {
    name: "Phone deck",
    title: "The essentials, under one thumb",
    detail:
      "Live, Rec, Mic and Desktop read at arm’s length. Everything below them is yours to lay out on this website.",
    points: {
      hold: {
        title: "No stream ends by accident",
        detail: "A tap starts it. Stopping takes a deliberate hold.",
      },
      tiles: {
        title: "Your tiles, your order",
        detail:
          "Scenes, sounds, links, chat messages and lights, in three sizes. Drag one here, and your phone follows.",
      },
      turn: {
        title: "Upright or on its side",
        detail: "Two to six columns, with your scenes on the left, on the right or out of the way.",
      },
    },
  },
  more: {
    name: "Also on board",
    title: "Everything you used to Alt+Tab for",
    detail: "Set up what you need. The rest stays out of sight.",
    points: {
      health: {
        title: "Stream health",
        detail: "Bitrate, dropped frames, FPS and CPU, before chat tells you.",
      },
      mixer: { title: "Audio mixer", detail: "Live meters, faders and a mute button for every input." },
      studio: {
        title: "Studio mode",
        detail: "Line up the next scene in preview, then send it with one large button.",
      },
      chat: {
        title: "Twitch chat",
        detail: "Emotes, badges and the latest follow, sub, raid or bits. Reply with one tap.",
      },
      pc: {
        title: "Sounds and links",
        detail: "Play a jingle or open a page on your PC, with the free Windows companion.",
      },
      music: { title: "Now playing", detail: "See the track on your PC, and pause or skip it." },
      lights: { title: "Hue lights", detail: "Switch and dim your key light or the whole room." },
      rank: { title: "Your rank", detail: "Your place on the Age of Empires IV ladder, beside the show." },
    },
  },
  start: {
    name: "How to start",
    title: "Connected in three steps",
    detail:
      "There is no plug-in to install. To look round first, tap “Try demo” in the app: it needs neither OBS nor an account.",
    obs: {
      title: "Switch on the server in OBS",
      detail: "Open Tools → WebSocket Server Settings, and tick “Enable WebSocket server”.",
    },
    connect: {
      title: "Connect on the same Wi-Fi",
      detail:
        "Scenelamp finds OBS by itself. Enter the password, or scan the QR code under “Show Connect Info”.",
    },
    account: {
      title: "Make it yours",
      detail: "Create an account to add Twitch chat, lay out your deck and keep your devices in sync.",
    },
    getting:
      "The app is made for iOS and Android, and is not in the app stores yet. Ask whoever runs this server for a build.",
  },
};
