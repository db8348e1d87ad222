import { LinkInterrupted, type ObsEventType, type ObsLink } from "../obs";

/** How long OBS gets to carry out what it has already said yes to. */
export const FOLLOW_THROUGH_MS = 2000;

/** Resolves at the next such event, or when OBS has had its time to send one. */
export function nextEvent(obs: ObsLink, type: ObsEventType) {
  return new Promise<void>((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      stopListening();
      resolve();
    };
    const timer = setTimeout(finish, FOLLOW_THROUGH_MS);
    const stopListening = obs.on(type, finish);
  });
}

/** Fails as soon as the link does, so that no step after a wait can run on a later connection. */
export function whileLinked<Result>(obs: ObsLink, wait: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const check = () => obs.store.getState().status !== "ready" && reject(new LinkInterrupted());
    check();
    void wait.then(resolve, reject).finally(obs.store.subscribe(check));
  });
}
