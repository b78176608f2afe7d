import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectIsPurchasePending } from "../../Redux/selectors/subscription";
import { buy } from "../../Redux/thunks/subscription";
import type { Product, PurchaseOutcome } from "../../Services/purchases";
import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import Button from "../Components/Ui/Button";
import Card from "../Components/Ui/Card";
import Label from "../Components/Ui/Label";
import Notice from "../Components/Ui/Notice";
import Problem from "../Components/Ui/Problem";
import { showToast } from "../Components/Ui/Toasts";

const ProductOffer = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { purchases } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const isPending = useAppSelector(selectIsPurchasePending);
  const [status, attempt] = useAttempt();

  useEffect(() => {
    if (!products) withTimeout(15 * SECOND, purchases.getProducts()).then(setProducts, () => setProducts([]));
  }, [products, purchases]);

  const product = products?.[0];
  if (!product) {
    return (
      <>
        <Problem text={products && t("subscription.unavailable")} />
        <Button
          kind="plain"
          busy={!products}
          label={t(products ? "common.tryAgain" : "common.loading")}
          onPress={() => setProducts(null)}
        />
      </>
    );
  }

  const subscribe = async () => {
    setOutcome(null);
    const result = await dispatch(buy(product.id));
    setOutcome(result);
    if (result === "purchased") showToast({ title: t("subscription.thanks") });
  };

  return (
    <>
      <Card accessible>
        <Label centered>{product.name}</Label>
        <Label kind="heading" centered>
          {t(`subscription.${product.period.unit}`, { price: product.price, count: product.period.count })}
        </Label>
      </Card>
      {isPending && <Notice icon="clock-outline" text={t("subscription.pending")} />}
      <Problem
        text={status === "failed" ? t("subscription.failed") : outcome === "unverified" && t("subscription.unverified")}
      />
      <Button
        kind={isPending ? "outline" : "main"}
        label={t(isPending ? "subscription.askAgain" : "subscription.buy")}
        busy={status === "busy"}
        onPress={() => attempt(subscribe)}
      />
    </>
  );
};

export default ProductOffer;

/*
The product as the store describes it, and the button that buys it.
*/
