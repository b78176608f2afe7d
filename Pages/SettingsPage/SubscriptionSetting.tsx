import { FREE_RULES } from "../../Blocking/rule";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { offerOpened } from "../../Redux/slices/offer";
import { useWording } from "../Components/hooks/appContext";
import { useLink } from "../Components/hooks/useLink";
import RestoreButton from "../Components/Subscription/RestoreButton";
import Button from "../Components/Ui/Button";
import Label from "../Components/Ui/Label";
import Section from "../Components/Ui/Section";

const MANAGE_URL = "https://apps.apple.com/account/subscriptions";

const SubscriptionSetting = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const link = useLink();
  const isSubscriber = useAppSelector(({ subscription }) => subscription.isSubscriber);
  return (
    <Section icon="star-four-points-outline" title={t("subscription.title")}>
      <Label>{isSubscriber ? t("subscription.active") : t("subscription.free", { limit: FREE_RULES })}</Label>
      <Button
        compact
        kind="plain"
        label={t(isSubscriber ? "subscription.manage" : "subscription.see")}
        onPress={isSubscriber ? link(MANAGE_URL) : () => dispatch(offerOpened(null))}
      />
      <RestoreButton />
    </Section>
  );
};

export default SubscriptionSetting;

/*
Where the subscription stands, with the ways to buy, manage and restore it.
*/
