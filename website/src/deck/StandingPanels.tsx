import { useTranslation } from "react-i18next";
import { Button } from "../components/Button";
import css from "./DeckPage.module.css";

interface StarterPanelProps {
  isBlank: boolean;
  onKeep: () => void;
  onBlank: (isBlank: boolean) => void;
}

export function StarterPanel({ isBlank, onKeep, onBlank }: StarterPanelProps) {
  const { t } = useTranslation();
  const start = isBlank ? "blank" : "starter";
  return (
    <section className={`${css.panel} ${css.standing}`}>
      <div>
        <h2>{t(`deck.${start}.title`)}</h2>
        <p className="caption">{t(`deck.${start}.detail`)}</p>
      </div>
      <div className={css.buttons}>
        {!isBlank && <Button onClick={onKeep}>{t("deck.starter.keep")}</Button>}
        <Button look="quiet" onClick={() => onBlank(!isBlank)}>
          {t(`deck.${start}.leave`)}
        </Button>
      </div>
    </section>
  );
}

export function ArrangedPanel({ count, onClear }: { count: number; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <section className={`${css.panel} ${css.standing}`}>
      <div>
        <h2>{t("deck.count", { count })}</h2>
        <p className="caption">{t("deck.howTo")}</p>
        <p className={`caption ${css.withKeyboard}`}>{t("dragging.instructions")}</p>
      </div>
      <Button look="quiet" onClick={onClear}>
        {t("deck.clear")}
      </Button>
    </section>
  );
}
