import { z } from "zod";

/** The body of every answer that is not a success. The app puts the reason into words. */
export const refusalSchema = z.object({
  error: z.enum([
    "unpaired",
    "forbidden",
    "badRequest",
    "unknownRoute",
    "tooFast",
    "failed",
    "wrongCode",
    "codeExpired",
    "codeLocked",
    "noPlayer",
    "playerRefused",
    "musicUnavailable",
    "badLink",
    "networkPath",
    "outsideFolders",
    "notAudio",
    "missingFile",
    "missingFolder",
    "unplayable",
    "noSoundPlayer",
    "tooManySounds",
  ]),
});

export type RefusalReason = z.infer<typeof refusalSchema>["error"];
