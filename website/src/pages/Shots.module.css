.device {
  container-type: inline-size;
}

.tablet,
.phone {
  overflow: hidden;
  border: solid var(--screen);
  background: var(--screen);
  box-shadow:
    0 0 0 1.5px color-mix(in srgb, var(--quiet) 40%, var(--screen)),
    0 40px 80px -30px rgb(20 12 4 / 0.6);
}

.tablet {
  border-width: 1.5cqw;
  border-radius: 3.4cqw;
}

.phone {
  border-width: 3.4cqw;
  border-radius: 11cqw;
}

.panel {
  position: relative;
  width: 100%;
  overflow: hidden;
  border-radius: var(--radius-panel) var(--radius-panel) 0 0;
  box-shadow:
    0 0 0 1px var(--line),
    var(--lift);
  & img {
    position: absolute;
  }
}
