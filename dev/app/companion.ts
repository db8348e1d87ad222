import {
  CompanionFailure,
  companionServices,
  type CompanionClient,
  type CompanionServices,
} from "../../src/features/companion";
import { createSamplePc, sampleMusicArchive } from "../../src/features/demo/services/samplePc";
import { SAMPLE_PAIRING_CODE } from "../samples";
import { devOption } from "./options";

const SAMPLE_HOSTS = ["127.0.0.1", "localhost"];

function sampleServices(): CompanionServices {
  const sample = createSamplePc();
  const pc: CompanionClient = {
    ...sample,
    pair: (request) =>
      request.code === SAMPLE_PAIRING_CODE
        ? sample.pair(request)
        : Promise.reject(new CompanionFailure("wrongCode")),
  };
  const nobody = { ...pc, hello: () => Promise.reject(new CompanionFailure("unreachable")) };
  return {
    companionAt: ({ host }) => (SAMPLE_HOSTS.includes(host) ? pc : nobody),
    musicArchiveOf: sampleMusicArchive,
  };
}

/**
 * A sample PC on loopback, since the real companion refuses browsers. `?companion=PORT` hands in the real
 * clients instead, and sends their calls to that port.
 */
export function companionStandIns(): CompanionServices {
  const port = Number(devOption("companion"));
  if (!port) return sampleServices();
  const real = companionServices();
  return { ...real, companionAt: ({ host }, secret) => real.companionAt({ host, port }, secret) };
}
