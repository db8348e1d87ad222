export const forms = {
  length: "{{length}} of {{max}} characters",
  overLength: "That is {{length}} characters. Shorten it to {{max}}.",
  discardTitle: "Discard your changes?",
  discardDetail: "What you typed here has not been saved.",
  discard: "Discard",
  keepEditing: "Keep editing",
};

export const saving = {
  status: {
    saved: "Saved",
    saving: "Saving…",
    offline: "Offline",
    readOnly: "Read-only",
    signedOut: "Signed out",
    refused: "Not saved",
  },
  notSaved: "Not saved",
  kept_one: "1 change is not saved yet. It is kept in this browser, even if you close the tab.",
  kept_other:
    "{{count}} changes are not saved yet. They are kept in this browser, even if you close the tab.",
  onlyInTab_one: "1 change is not saved yet. The browser’s storage is full, so keep this tab open.",
  onlyInTab_other:
    "{{count}} changes are not saved yet. The browser’s storage is full, so keep this tab open.",
  offline: {
    title: "The server cannot be reached",
    detail: "Scenelamp keeps trying while this site is open.",
  },
  readOnly: {
    title: "Your trial has ended, so your settings are read-only",
    detail: "Your deck and OBS control keep working. Whoever runs this server can activate your plan.",
  },
  signedOut: { title: "Your sign-in has ended", detail: "Nothing is saved until you sign in again." },
  refused: { title: "The server did not take every change", detail: "The entries in question say why." },
  reasons: {
    listFull: "Not saved: your account’s list is full.",
    invalid: "Not saved: the server did not accept it.",
  },
  signInAgain: "Sign in again",
  discard_one: "Discard the change",
  discard_other: "Discard {{count}} changes",
};

export const history = {
  undo: "Undo",
  redo: "Redo",
  deeds: {
    added: "Added “{{name}}”",
    changed: "Changed “{{name}}”",
    moved: "Moved “{{name}}”",
    deleted: "Deleted “{{name}}”",
    removed: "Removed “{{name}}” from the deck",
    arranged: "Started from the automatic deck",
    cleared: "Went back to the automatic deck",
  },
  outcomes: {
    done: "{{deed}}",
    undone: "Undone: {{deed}}",
    redone: "Redone: {{deed}}",
    listFull: "There is no room to bring that back, because the list has filled up since.",
  },
};

export const dragging = {
  instructions: "By keyboard: Space picks up and puts down, the arrow keys move, Escape cancels.",
  held: "{{name}}, place {{place}} of {{total}}",
  putDown: "Put down",
  putBack: "Put back",
};

export const lists = {
  edit: "Edit {{name}}",
  delete: "Delete {{name}}",
  reorder: "Reorder {{name}}",
  full: "This list holds {{max}} entries at most. Delete one to make room.",
  titleLabel: "Title",
  quickMessages: {
    title: "Quick messages",
    about: "One tap in the app posts a quick message to your Twitch chat.",
    empty: "No quick messages yet",
    emptyDetail: "Add what you type in every stream, such as a welcome for raiders or your schedule.",
    add: "Add quick message",
    edit: "Edit quick message",
    text: "Message",
    placeholder: "Thanks for the raid!",
  },
  links: {
    title: "PC links",
    about: "One tap opens a link on your PC, through Scenelamp Companion.",
    empty: "No links yet",
    emptyDetail: "Add the pages that you need while live, such as your stream manager or a bracket.",
    add: "Add link",
    edit: "Edit link",
    url: "Web address",
    urlPlaceholder: "example.com/page",
    titleHint: "Leave it empty to use the site’s name.",
    favourite: "Favourite",
    favouriteDetail: "Comes first on the app’s links card.",
  },
  sounds: {
    title: "Sounds",
    about: "One tap plays a sound on your PC, through Scenelamp Companion.",
    empty: "No sounds yet",
    emptyDetail: "Add one by its path on your streaming PC. The file stays there, and nothing is uploaded.",
    add: "Add sound",
    edit: "Edit sound",
    path: "File on the PC",
    pathPlaceholder: "C:\\Users\\You\\Music\\Air horn.mp3",
    pathHint: "In Explorer, use “Copy as path”. The file must be in one of the companion’s sound folders.",
    titleHint: "Leave it empty to use the file’s name.",
  },
};
