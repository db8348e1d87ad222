const SERVER_SETTINGS = "Tools → WebSocket Server Settings";
const CONNECT_INFO = `${SERVER_SETTINGS} → Show Connect Info`;

export const connections = {
  title: "Connect to OBS",
  saved: "Saved",
  obsStatus: "OBS: {{status}}",
  status: {
    idle: "Not connected",
    connecting: "Connecting…",
    ready: "Connected",
    switching: "Loading scenes…",
    reconnecting: "No answer",
    stopped: "Disconnected",
  },
  found: {
    title: "On this network",
    searching: "Looking for OBS…",
    none: "No OBS found",
    advice: `In OBS, open ${SERVER_SETTINGS} and tick “Enable WebSocket server”. Allow OBS through the PC’s firewall.`,
    again: "Search again",
    locked: "Needs a password",
  },
  help: {
    open: "Help",
    title: "PC not listed?",
    server: {
      title: "Turn the server on",
      detail: `In OBS 28 or newer, open ${SERVER_SETTINGS}, tick “Enable WebSocket server” and press OK. It stays off while OBS is in Safe Mode.`,
    },
    firewall: {
      title: "Let OBS through the firewall",
      detail:
        "On Windows, search for “Allow an app through Windows Firewall” and allow OBS Studio on private networks. Check again after an OBS update.",
    },
    network: {
      title: "Use the same network",
      detail: "The PC can be on a cable to the same router. Guest Wi-Fi and VPNs keep devices apart.",
    },
    manual: {
      title: "Scan or type the address",
      detail: `The search covers port 4455. For any other, use the QR code or the details under ${CONNECT_INFO}.`,
    },
  },
  lan: {
    openSettings: "Open Settings",
    noNetwork: {
      title: "Not on Wi-Fi",
      detail: "Join the network that your PC is on, or type an address that this device can reach.",
      cause: "This device seems to be off Wi-Fi. Join your PC’s network and try again.",
    },
    blocked: {
      title: "Local network access seems to be off",
      detail:
        "In Settings, turn on Local Network for Scenelamp. A VPN can also block it. Scenelamp checks again when you come back.",
      cause: "The local network permission is probably denied. Turn it on in Settings and try again.",
    },
  },
  move: {
    title: "Has {{name}} moved?",
    detail:
      "It has not answered at {{from}}, but an OBS has at {{to}}. Moving keeps your pins and uses the saved password there, so only do it if that PC is yours.",
    question: "Is this {{name}}?",
    accept: "Move to {{to}}",
    decline: "It is another PC",
  },
  form: {
    title: "Enter details",
    address: "Address",
    addressExample: "IP, name or link",
    port: "Port",
    password: "Password",
    passwordHint: `In OBS: ${CONNECT_INFO}`,
    passwordRefused: `Authentication failed. Copy the password from OBS: ${CONNECT_INFO}`,
    reveal: "Show characters",
    conceal: "Hide characters",
    submit: "Connect",
  },
  problems: {
    empty: "Enter the PC’s IP address or name.",
    host: "That is not a PC’s address. It looks like 192.168.1.20 or studio-pc.local.",
    port: "The port after the colon must be from 1 to 65535.",
    portRange: "Use 1 to 65535.",
    scheme: "A link to OBS starts with ws://, wss:// or obsws://.",
    taken: "Another saved PC already has this address.",
  },
  failures: {
    authentication: {
      title: "Authentication failed",
      detail: "That OBS has another password, so it may be another PC.",
    },
    outdated: {
      title: "Update OBS to 28+ and enable the WebSocket server",
      detail: `Something answers there, but not a current OBS. Check the port under ${SERVER_SETTINGS}.`,
    },
    unreachable: {
      title: "{{address}} is unreachable",
      detail:
        "Check that OBS is running with its WebSocket server on, that this device is on the same network, and that the PC’s firewall allows OBS.",
    },
    kicked: { title: "OBS ended the session", detail: "Someone at the PC removed this device. Try again." },
  },
  qr: {
    title: "Scan QR code",
    aiming: "Point the camera at the code in OBS",
    foreign: "That code is not from OBS",
    where: `It is under ${CONNECT_INFO}. It holds your password, so keep it off the stream.`,
    starting: "Starting the camera…",
    denied: "Camera access is off",
    deniedDetail: "Scenelamp uses the camera only to read this code.",
    allow: "Allow camera",
    failed: "The camera did not start",
    failedDetail: "Close this and type the details shown above the code.",
  },
  edit: {
    open: "Edit {{name}}",
    title: "Edit connection",
    name: "Name",
    remove: "Remove connection",
    removeTitle: "Remove {{name}}?",
    removeDetail:
      "This device forgets its address and password, and its pins are lost. Nothing changes in OBS.",
    removeConfirm: "Remove",
  },
  group: {
    title: "OBS connections",
    add: "Add or switch PC",
    disconnect: "Disconnect",
    disconnectDetail: "OBS and your stream keep running.",
  },
  link: {
    idle: "Not connected to OBS",
    idleDetail: "Your scenes, sources and audio appear here once Scenelamp is connected.",
    connecting: "Connecting to {{name}}…",
    silent: "{{name}} is not answering",
    silentDetail: "Wake the PC and start OBS. Scenelamp keeps trying {{address}} and connects by itself.",
    elsewhere: "Choose another PC",
    reconnecting: "Reconnecting…",
    reconnectingDetail: "Showing the last state",
    retry: "Retry now",
    switching: "Switching scene collection…",
    switchingDetail: "Controls return when OBS has loaded it.",
  },
  stopped: {
    authentication: {
      title: "OBS’s password has changed",
      detail: "Authentication failed, so Scenelamp stopped trying.",
      action: "Enter password",
    },
    kicked: {
      title: "Disconnected in OBS",
      detail: "Someone at the PC removed this device.",
      action: "Connect again",
    },
  },
};
