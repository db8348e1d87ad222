.room {
  --tallest: max(var(--lowest-phone, 540px), 100svh - var(--header) - 64px);
  position: relative;
  width: min(100%, var(--width) * 1px, var(--tallest) * var(--width) / var(--height));
  aspect-ratio: var(--width) / var(--height);
}

/* From here on, lengths are the phone's points. A list has a margin inside it for the ring round a tile. */
.phone {
  --ring: 3px;
  position: absolute;
  display: flex;
  flex-direction: column;
  width: calc(var(--width) * 1px);
  height: calc(var(--height) * 1px);
  overflow: hidden;
  border: var(--bezel) solid var(--screen);
  border-radius: 44px;
  background: var(--page);
  box-shadow:
    0 0 0 1.5px color-mix(in srgb, var(--quiet) 40%, var(--screen)),
    var(--lift);
  transform-origin: 0 0;
  font-size: 12px;
  user-select: none;
}

.titleBar {
  display: grid;
  flex: none;
  align-content: center;
  height: 60px;
  padding-inline: 20px;
  background: var(--panel);
  & strong {
    font-size: 17px;
    line-height: 22px;
  }
}

.deck,
.lists {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.deck {
  flex-direction: column;
}

.keys {
  display: grid;
  flex: none;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
  height: 94px;
  margin: var(--padding) var(--padding) 0;
  font-size: 16px;
  font-weight: 600;
  & span {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 6px;
    border-radius: 16px;
    background: var(--panel);
  }
  & svg {
    color: var(--healthy);
    font-size: 30px;
  }
  & :nth-child(-n + 2) svg {
    color: var(--danger);
  }
}

.lists {
  gap: calc(var(--padding) - 2 * var(--ring));
  padding: calc(var(--padding) - var(--ring));
  padding-bottom: 0;
  &[data-scenes="right"] {
    flex-direction: row-reverse;
  }
}

.scenes,
.tiles {
  position: relative;
  overflow: hidden auto;
  padding: var(--ring) var(--ring) 12px;
  outline-offset: -2px;
  scrollbar-width: none;
}

.tiles {
  flex: 1;
}

.scenes {
  display: grid;
  flex: none;
  grid-template-columns: var(--scenes);
  align-content: start;
  gap: 8px;
  font-weight: 600;
  & div > :first-child {
    aspect-ratio: 16 / 9;
    margin-bottom: 4px;
    border-radius: 12px;
  }
}

.blankScene {
  aspect-ratio: 16 / 9;
  margin-bottom: 8px;
  border-radius: 12px;
  background: var(--well);
}

.tabBar {
  display: flex;
  flex: none;
  height: 56px;
  border-top: 1px solid var(--line);
  background: var(--panel);
  color: var(--quiet);
  font-weight: 500;
  & span {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 1px 8px;
  }
  & span:first-child {
    color: var(--accent);
  }
  & svg {
    font-size: 22px;
  }
}

.phone[data-orientation="landscape"] {
  & .deck,
  & .tabBar span {
    flex-direction: row;
  }
  & .keys {
    grid-template-columns: 1fr 1fr;
    width: var(--keys);
    height: auto;
    margin: var(--padding) 0 var(--padding) var(--padding);
  }
  & .tabBar {
    height: 44px;
  }
}
