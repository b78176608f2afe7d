import product from "../../product.json";
import type { Purchases } from "../../Services/purchases";
import { say } from "./apps";
import { changePhone, phone } from "./state";

const reachStore = async () => {
  await new Promise((resolve) => setTimeout(resolve, 200));
  const { purchase } = phone();
  if (purchase === "unreachable") throw new Error("The pretend App Store is unreachable");
  return purchase;
};

export const purchases: Purchases = {
  getProducts: async () => {
    await reachStore();
    const [name, price] = say(["Mawqut Plus", "$1.99"], ["موقوت بلس", "١٫٩٩ $"]) as [string, string];
    return [{ id: product.subscriptionId, name, price, period: { unit: "month", count: 1 } }];
  },
  purchase: async () => {
    const outcome = await reachStore();
    if (outcome === "purchased") await changePhone({ entitlement: "active" });
    return outcome;
  },
  restore: () => reachStore().then(() => phone().entitlement),
  currentEntitlement: async () => phone().entitlement,
};

/*
A store with one fixed product, whose purchases end as the controls say.
*/
