import { expect, sampleRule, test } from "./preview";

const three = ["prayer", "quran", "eveningAdhkar"].map((type) => sampleRule(type, { type }));
const fourth = sampleRule("fourth", { name: "Fourth", enabled: false });

const meetTheLimit = async (phone, purchase = "purchased") => {
  await phone.start({ rules: [...three, fourth], phone: { purchase } });
  await phone.tab("Rules").click();
  await phone.toggle("Fourth").click();
};

const leavePurchasePending = async (phone) => {
  await meetTheLimit(phone, "pending");
  await phone.button("Subscribe").click();
  await expect(phone.dialog).toContainText("waiting for approval");
  await phone.restart();
  await phone.tab("Rules").click();
};

test("acceptance 8: enabling a fourth rule opens the purchase sheet, and the rule stays off", async ({ phone }) => {
  await meetTheLimit(phone);
  await expect(phone.dialog).toContainText(/Mawqut Plus.*\$1\.99 a month.*renews.*Restore purchases.*Terms.*Privacy/);
  await phone.button("Close").click();
  await expect(phone.toggle("Fourth")).not.toBeChecked();
});

test("a fourth new rule is saved off, and buying turns it on", async ({ phone }) => {
  await phone.start({ rules: three });
  await phone.tab("Rules").click();
  await phone.button("Add rule").click();
  await phone.dialog.getByRole("button", { name: /^Morning adhkar/ }).click();
  await phone.button("Save").click();
  await expect(phone.dialog).toContainText("“Morning adhkar” is saved, and stays off");
  await phone.button("Subscribe").dblclick();
  await expect(phone.toggle("Morning adhkar")).toBeChecked();
});

test("a purchase that is cancelled, unverified or fails leaves the rule off", async ({ phone }) => {
  await meetTheLimit(phone, "unreachable");
  await expect(phone.dialog).toContainText("could not be reached");
  await phone.choose("Next purchase", "cancelled");
  await phone.button("Try again").click();
  for (const [outcome, messages] of [
    ["unverified", [/could not verify/]],
    ["cancelled", []],
    ["unreachable", [/could not complete/]],
  ]) {
    await expect(phone.button("Subscribe")).toBeVisible();
    await phone.choose("Next purchase", outcome);
    await phone.button("Subscribe").click();
    await expect(phone.button("Subscribe")).not.toHaveAttribute("aria-busy", "true");
    await expect(phone.dialog.getByRole("alert")).toHaveText(messages);
  }
  await phone.button("Close").click();
  await expect(phone.toggle("Fourth")).not.toBeChecked();
});

test("a pending purchase says so and turns the rule on when approved; a lapse turns it off and names it", async ({
  phone,
}) => {
  await leavePurchasePending(phone);
  await phone.choose("Entitlement", "active");
  await expect(phone.toggle("Fourth")).toBeChecked();

  await phone.choose("Entitlement", "lapsed");
  await expect(phone.text("These rules are kept, but turned off: Fourth.")).toBeVisible();
  await expect(phone.toggle("Fourth")).not.toBeChecked();
});

test("Restore says when there is nothing to restore, and confirms a subscription", async ({ phone }) => {
  await phone.start();
  await phone.tab("Settings").click();
  await phone.row("Subscription").click();
  await phone.button("Restore purchases").click();
  await expect(phone.text("no active subscription")).toBeVisible();
  await phone.choose("Entitlement", "active");
  await phone.button("Restore purchases").click();
  await expect(phone.text("You are subscribed")).toBeVisible();
});

test("a pending purchase is still waiting when the sheet is opened again, until the request has run out", async ({
  phone,
}) => {
  await leavePurchasePending(phone);
  await phone.toggle("Fourth").click();
  await expect(phone.dialog).toContainText("waiting for approval");
  await phone.setClock("2027-01-08T09:30");
  await expect(phone.button("Subscribe")).toBeVisible();
  await expect(phone.dialog).not.toContainText("waiting for approval");
});

test("a toast shows inside an open dialog, and outlives one that closes", async ({ phone, page }) => {
  await meetTheLimit(phone);
  await page.evaluate(() => {
    window.open = () => {
      throw new Error("No browser");
    };
  });
  await phone.button("Terms").click();
  await expect(phone.dialog).toContainText("The link could not be opened");
  await phone.button("Subscribe").click();
  await expect(phone.dialog).toHaveCount(0);
  await expect(phone.text("You are subscribed")).toBeVisible();
});

test("after a lapse, Restore takes the notice away and turns the rules back on", async ({ phone }) => {
  await phone.start({
    documents: { rules: { list: [...three, fourth], pause: null, lapsedIds: ["fourth"] } },
    phone: { entitlement: "lapsed" },
  });
  await phone.tab("Rules").click();
  await expect(phone.text("No subscription is active")).toBeVisible();
  await phone.tab("Settings").click();
  await phone.row("Subscription").click();
  await phone.choose("Entitlement", "active");
  await phone.button("Restore purchases").click();
  await expect(phone.text("You are subscribed")).toBeVisible();
  await phone.button("Back").click();
  await phone.tab("Rules").click();
  await expect(phone.toggle("Fourth")).toBeChecked();
  await expect(phone.text("No subscription is active")).toHaveCount(0);
});
