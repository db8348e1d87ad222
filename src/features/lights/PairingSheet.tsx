import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { useCore } from "../../shared/core";
import { parseAddress } from "../../shared/lan/address";
import { problemOf, type Bridge, type BridgeProblem } from "./bridges";
import { ButtonPrompt } from "./ButtonPrompt";
import { FoundBridges } from "./FoundBridges";
import { useLights } from "./hooks";

export function PairingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { toasts, haptic } = useCore();
  const { identify, rejoin } = useLights();
  const [typed, setTyped] = useState("");
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [bridge, setBridge] = useState<Bridge | null>(null);
  const [problem, setProblem] = useState<BridgeProblem | null>(null);

  const approach = useMutation({
    async mutationFn(address: Parameters<typeof identify>[0]) {
      const found = await identify(address);
      return { found, isPaired: await rejoin(found) };
    },
  });

  function finish({ name }: Bridge) {
    haptic("strong");
    onClose();
    toasts.show({ tone: "success", topic: "lights", text: (say) => say("lights.pairing.done", { name }) });
  }

  function choose(address: Parameters<typeof identify>[0], report: (problem: BridgeProblem) => void) {
    setProblem(null);
    setFieldError(null);
    approach.mutate(address, {
      onSuccess: ({ found, isPaired }) => (isPaired ? finish(found) : setBridge(found)),
      onError: (error) => report(problemOf(error)),
    });
  }

  function submit() {
    const address = parseAddress(typed);
    if (address.problem !== null)
      return setFieldError(t(`lights.pairing.addressProblems.${address.problem}`));
    choose(address, (cause) =>
      setFieldError(`${t(`lights.problems.${cause}.title`)}. ${t(`lights.problems.${cause}.advice`)}`),
    );
  }

  function startOver() {
    setProblem(null);
    setBridge(null);
  }

  const buttons = bridge ? (
    <>
      {problem && <Button label={t("common.retry")} onPress={() => setProblem(null)} />}
      <Button kind="secondary" label={t("lights.pairing.back")} onPress={startOver} />
    </>
  ) : (
    <Button label={t("lights.pairing.next")} busy={approach.isPending} onPress={submit} />
  );

  return (
    <Sheet
      title={t("lights.settings.pair")}
      subtitle={bridge ? t("lights.pairing.choose", { name: bridge.name, host: bridge.host }) : undefined}
      unsaved={typed.trim() !== ""}
      footer={buttons}
      onClose={onClose}
    >
      {problem && (
        <Notice
          tone="error"
          title={t(`lights.problems.${problem}.title`)}
          detail={t(`lights.problems.${problem}.advice`)}
        />
      )}
      {bridge && !problem && (
        <ButtonPrompt bridge={bridge} onPaired={() => finish(bridge)} onFailed={setProblem} />
      )}
      {!bridge && (
        <>
          <FoundBridges disabled={approach.isPending} onChoose={(found) => choose(found, setProblem)} />
          <Field
            label={t("lights.pairing.address")}
            hint={t("lights.pairing.addressHint")}
            error={fieldError}
            inputMode="url"
            returnKeyType="go"
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setFieldError(null);
            }}
            onSubmitEditing={submit}
          />
        </>
      )}
    </Sheet>
  );
}
