import { MAX_LENGTH, titleRule, urlRule } from "@scenelamp/contract/input";
import type { PcLink } from "@scenelamp/contract/settings";
import { shortAddress, titleForLink } from "@scenelamp/contract/wording";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "../account/hooks";
import { Field, VERBATIM } from "../components/Field";
import { Switch } from "../components/Switch";
import { useInput } from "../components/useInput";
import { ListPage } from "./ListPage";
import { RowForm } from "./RowForm";

export function LinkForm({ row }: { row?: PcLink }) {
  const { t } = useTranslation();
  const url = useInput(urlRule, row?.url, { max: MAX_LENGTH.url });
  const suggestion = url.value && titleForLink(url.value);
  const title = useInput(titleRule, row?.title, {
    max: MAX_LENGTH.title,
    whenEmpty: suggestion ?? t("deck.kinds.link"),
  });
  const wasFavourite = row?.favourite ?? false;
  const [favourite, setFavourite] = useState(wasFavourite);
  return (
    <RowForm
      list="links"
      row={row}
      name={title.value}
      inputs={[url, title, { isChanged: favourite !== wasFavourite }]}
      values={url.value && title.value ? { url: url.value, title: title.value, favourite } : null}
    >
      <Field
        {...url.field}
        {...VERBATIM}
        inputMode="url"
        label={t("lists.links.url")}
        placeholder={t("lists.links.urlPlaceholder")}
      />
      <Field
        {...title.field}
        label={t("lists.titleLabel")}
        placeholder={suggestion}
        hint={t("lists.links.titleHint")}
      />
      <Switch
        label={t("lists.links.favourite")}
        detail={t("lists.links.favouriteDetail")}
        checked={favourite}
        onChange={setFavourite}
      />
    </RowForm>
  );
}

const describe = (link: PcLink) => ({
  name: link.title,
  detail: shortAddress(link.url),
  isFavourite: link.favourite,
});

export function LinksPage() {
  return <ListPage list="links" rows={useSettings().links} describe={describe} form={LinkForm} />;
}
