import { useState } from "react";
import { StyleSheet } from "react-native";

import { FREE_RULES } from "../../Blocking/rule";
import { ruleTitle } from "../../Blocking/titles";
import product from "../../product.json";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { offerClosed } from "../../Redux/slices/offer";
import { useWording } from "../Components/hooks/appContext";
import { useLink } from "../Components/hooks/useLink";
import RestoreButton from "../Components/Subscription/RestoreButton";
import Button from "../Components/Ui/Button";
import Dialog from "../Components/Ui/Dialog";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import ProductOffer from "./ProductOffer";

const PurchaseSheet = () => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;
  const link = useLink();
  const rule = useAppSelector(({ rules, offer }) => rules.list.find(({ id }) => id === offer.ruleId));
  const [showsPrivacy, setShowsPrivacy] = useState(false);
  const close = () => dispatch(offerClosed());

  return (
    <Dialog title={t("subscription.offerTitle")} onClose={close}>
      {rule && (
        <Hint tone="accent" centered>
          {t("subscription.limit", { limit: FREE_RULES, rule: ruleTitle(rule, wording) })}
        </Hint>
      )}
      <Label kind="small" centered>
        {t("subscription.included")}
      </Label>
      <ProductOffer />
      <Label kind="caption" tone="soft" centered>
        {t("subscription.renewal")}
      </Label>
      <RestoreButton />
      <Line style={styles.links}>
        <Button kind="quiet" label={t("subscription.terms")} onPress={link(product.termsUrl)} />
        <Button
          kind="quiet"
          label={t("subscription.privacy")}
          onPress={product.privacyUrl ? link(product.privacyUrl) : () => setShowsPrivacy(true)}
        />
        <Button kind="quiet" label={t("common.close")} onPress={close} />
      </Line>
      {showsPrivacy && <Hint>{t("about.privacyText")}</Hint>}
    </Dialog>
  );
};

const styles = StyleSheet.create({ links: { justifyContent: "center", gap: 0 } });

export default PurchaseSheet;

/*
The subscription: what it includes, its price and terms, and Restore.
*/
