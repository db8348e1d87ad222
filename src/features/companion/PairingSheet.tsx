import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../components/Sheet";
import { CodeForm } from "./CodeForm";
import type { Pc } from "./pairedPc";
import { PcFinder } from "./PcFinder";

export function PairingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [pc, setPc] = useState<Pc | null>(null);
  const [address, setAddress] = useState("");
  return (
    <Sheet title={t("companion.group.pair")} unsaved={address.trim() !== ""} onClose={onClose}>
      {pc ? (
        <CodeForm pc={pc} onBack={() => setPc(null)} onPaired={onClose} />
      ) : (
        <PcFinder address={address} onTypeAddress={setAddress} onChoose={setPc} />
      )}
    </Sheet>
  );
}
