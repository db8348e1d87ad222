import {
  channelRule,
  checkInput,
  codeRule,
  emailRule,
  messageRule,
  pathRule,
  playerIdRule,
  titleRule,
  urlRule,
} from "@scenelamp/contract/input";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const RULES = {
  email: {
    rule: emailRule,
    takes: {
      "sam@example.com": [
        "  Sam@Example.COM\n",
        "mailto:sam@example.com",
        "Sam <sam@example.com>",
        '"Sam L" < sam@example.com >',
        '"sam@example.com"',
      ],
      "o'neil+obs@mail.example.co.uk": ["O'Neil+obs@mail.example.co.uk"],
    },
    refuses: {
      required: [" "],
      emailInvalid: [
        "sam",
        "sam@example",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "A <a@example.com>, B <b@example.com>",
      ],
      tooLong: [`${"a".repeat(250)}@example.com`],
    },
  },
  code: {
    rule: codeRule,
    takes: { "012345": [" 012345 ", "012 345", "012-345", "０１２３４５"] },
    refuses: { required: [""], codeInvalid: ["12345", "1234567", "12345a"] },
  },
  title: {
    rule: titleRule,
    takes: { "Air horn": [" Air horn ", "Air\r\nhorn", "Air\0horn"], ["🎺".repeat(40)]: [], "👨‍👩‍👧 <b>": [] },
    refuses: { required: ["\u200b ", "\0"], tooLong: ["🎺".repeat(41)] },
  },
  message: {
    rule: messageRule,
    takes: { ["🎉".repeat(500)]: [] },
    refuses: { required: [""], tooLong: ["a".repeat(501)] },
  },
  url: {
    rule: urlRule,
    takes: {
      "https://example.com/x": [
        "example.com/x",
        " HTTPS://Example.com/x ",
        '"example.com/x"',
        "'https://example.com/x'",
        "<https://example.com/x>",
      ],
      "https://example.com/wiki/Keep_(tower),'x'": [],
      "https://example.com:8443/A?b=c%20d#e": ["example.com:8443/A?b=c d#e"],
      "https://example.com/@name": ["example.com/@name"],
      "http://localhost:3000/": ["localhost:3000"],
      "http://192.0.2.7/admin": ["192.0.2.7/admin"],
      "http://example.com/": ["http://example.com"],
    },
    refuses: {
      required: [""],
      urlNotWeb: [
        "javascript:alert(1)",
        "file:///C:/x",
        "steam://run/1",
        "C:\\Sounds\\a.mp3",
        "mailto:a@example.com",
      ],
      urlInvalid: [
        "build orders",
        "twitch",
        "https://",
        "https://https://example.com",
        "https://example.com/a https://example.com/b",
        "(example.com)",
        "www.example.com,",
        "sam@example.com",
        "/usr/bin/x",
        "java\nscript:alert(1)",
      ],
      tooLong: [`example.com/${"a".repeat(2000)}`, `example.com/${"ü".repeat(500)}`],
    },
  },
  path: {
    rule: pathRule,
    takes: {
      "C:\\My Music\\it's.mp3": [
        '"C:\\My Music\\it\'s.mp3"',
        " “C:\\My Music\\it's.mp3” ",
        "\u202aC:\\My Music\\it's.mp3",
      ],
      "D:\\": [],
      "/home/sam/horn.wav": ["'/home/sam/horn.wav'", "file:///home/sam/horn.wav"],
      "C:/Töne/Air horn.mp3": ["file:///C:/T%C3%B6ne/Air%20horn.mp3"],
    },
    refuses: {
      required: ['""'],
      pathNotAbsolute: ["horn.mp3", "..\\horn.mp3", "https://example.com/horn.mp3", "file:///100%.mp3"],
      pathOnNetwork: [
        "\\\\nas\\sounds\\horn.mp3",
        "//nas/horn.mp3",
        "file://nas/horn.mp3",
        "file:////nas/horn.mp3",
      ],
    },
  },
  channel: {
    rule: channelRule,
    takes: {
      some_name: [
        " Some_Name ",
        "@Some_Name",
        "#some_name",
        "<https://twitch.tv/some_name>",
        "twitch.tv/Some_Name",
        "https://m.twitch.tv/some_name/videos?x=1",
        "https://www.twitch.tv/popout/some_name/chat",
        "https://www.twitch.tv/subs/some_name",
        "dashboard.twitch.tv/u/some_name/home",
        "https://player.twitch.tv/?channel=some_name",
      ],
      "": ["  "],
    },
    refuses: {
      channelInvalid: [
        "two words",
        "a\r\nPRIVMSG",
        "nottwitch.tv/name",
        "twitch.tv",
        "twitch.tv/videos/1",
        "clips.twitch.tv/Slug",
        "twitch.tv/team/some_team",
        "twitch.tv/drops/inventory",
        "dashboard.twitch.tv/analytics",
        "help.twitch.tv/s/article",
      ],
    },
  },
  "player ID": {
    rule: playerIdRule,
    takes: {
      1234567: [
        " 1234567 ",
        '"1234567"',
        "https://aoe4world.com/players/1234567-Some-Name",
        "aoe4world.com/players/1234567/games/9",
        "https://www.ageofempires.com/stats/?profileId=1234567&game=age4",
      ],
    },
    refuses: {
      playerIdInvalid: ["Some Name", "12.5", "example.com/players/1"],
      playerIdIsSteam: ["76561198000000000", "steamcommunity.com/profiles/76561198000000000"],
    },
  },
};

const pairs = (table) =>
  Object.entries(table).flatMap(([result, texts]) => texts.map((text) => [text, result]));

describe.each(Object.entries(RULES))("the rule for a %s", (_name, { rule, takes, refuses }) => {
  it("gives the same value for what people type and paste", () => {
    for (const [text, value] of [...pairs(takes), ...Object.keys(takes).map((clean) => [clean, clean])]) {
      expect.soft(checkInput(rule, text), text).toEqual({ ok: true, value });
    }
  });

  it("names the cause of a refusal", () => {
    for (const [text, problem] of pairs(refuses)) {
      expect.soft(checkInput(rule, text), text).toEqual({ ok: false, problem });
    }
  });

  it("lets the server take, unchanged, whatever a form has taken", () => {
    const noise = fc.string({ unit: fc.constantFrom(..." \t\0\u200b\u202a\"'/#@:.aé🎺"), maxLength: 4 });
    const typed = fc.tuple(noise, fc.constantFrom(...pairs(takes).flat(), "a"), noise);
    fc.assert(
      fc.property(typed, (parts) => {
        const first = checkInput(rule, parts.join(""));
        if (first.ok) expect(checkInput(rule, first.value)).toEqual(first);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});

it("reads an empty player ID as none", () => {
  expect(checkInput(playerIdRule, " ")).toEqual({ ok: true, value: null });
});
