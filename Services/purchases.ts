export interface Product {
  id: string;
  name: string;
  /** As the store writes it, with its currency. */
  price: string;
  period: { unit: "day" | "week" | "month" | "year"; count: number };
}

/** "unknown" also covers never having subscribed: only "lapsed" takes anything away. */
export type Entitlement = "active" | "lapsed" | "unknown";

export type PurchaseOutcome = "purchased" | "pending" | "cancelled" | "unverified";

/** Each call rejects when the store is unreachable or refuses. */
export interface Purchases {
  /** Empty when the subscription is not on sale. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}

/*
All that the app knows of the App Store. modules/store-billing implements it on the iPhone.
*/
