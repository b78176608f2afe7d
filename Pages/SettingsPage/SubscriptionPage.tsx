import { FREE_RULES } from "../../Blocking/rule";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectIsPurchasePending } from "../../Redux/selectors/subscription";
import { offerOpened } from "../../Redux/slices/offer";
import { useWording } from "../Components/hooks/appContext";
import { useLink } from "../Components/hooks/useLink";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import RestoreButton from "../Components/Subscription/RestoreButton";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import Notice from "../Components/Ui/Notice";

const MANAGE_URL = "https://apps.apple.com/account/subscriptions";

const SubscriptionPage = ({ navigation }: PageProps<"Subscription">) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const link = useLink();
  const isSubscriber = useAppSelector(({ subscription }) => subscription.isSubscriber);
  const isPending = useAppSelector(selectIsPurchasePending);
  const footer = (
    <>
      <Button
        label={t(isSubscriber ? "subscription.manage" : "subscription.see")}
        onPress={isSubscriber ? link(MANAGE_URL) : () => dispatch(offerOpened(null))}
      />
      <RestoreButton />
    </>
  );
  return (
    <Page title={t("subscription.title")} onBack={navigation.goBack} footer={footer}>
      <Hero
        icon="star-four-points-outline"
        filled={isSubscriber}
        title={t("subscription.offerTitle")}
        text={isSubscriber ? t("subscription.active") : t("subscription.free", { limit: FREE_RULES })}
      />
      {isPending && <Notice icon="clock-outline" text={t("subscription.pending")} />}
    </Page>
  );
};

export default SubscriptionPage;

/*
Where the subscription stands, with the ways to buy, manage and restore it.
*/
