import { expect, sampleRule, test } from "./preview";

const startBlocked = async (phone) => {
  await phone.start({ rules: [sampleRule("r")], at: "2027-01-07T12:10" });
  await phone.button("Back").click();
  await expect(phone.text("wait until you have prayed")).toBeVisible();
};

const endBlocks = async (phone) => {
  await phone.button("End current blocks").click();
  await phone.openApp("instagram");
  await expect(phone.openedApp("instagram")).toBeVisible();
};

test("a failed read offers Retry and a way to end blocks, and loses nothing", async ({ phone }) => {
  await startBlocked(phone);
  await phone.choose("Storage", "readsFail");
  await phone.restart();
  await expect(phone.heading("Your data could not be read")).toBeVisible();
  await endBlocks(phone);
  await phone.openApp("mawqut");
  await phone.choose("Storage", "works");
  await phone.button("Retry").click();
  await expect(phone.row("All five prayers")).toContainText("Asr · Upcoming");
});

test("a failed write puts the previous value back and offers Retry", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")] });
  await phone.tab("Rules").click();
  await phone.choose("Storage", "writesFail");
  await phone.toggle("All five prayers").click();
  await expect(phone.text("That could not be saved")).toBeVisible();
  await expect(phone.toggle("All five prayers")).toBeChecked();
  await phone.choose("Storage", "works");
  await phone.button("Retry").click();
  await expect(phone.toggle("All five prayers")).not.toBeChecked();
  await expect.poll(async () => (await phone.stored("rules")).list[0].enabled).toBe(false);
});

test("a damaged rule is named in a notice, while its neighbour goes on blocking", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("bad", { name: "Bad", leadMinutes: 61 }), sampleRule("r")] });
  await phone.restart();
  await expect(phone.text("Something in rules (1 entry) could not be read")).toBeVisible();
  await phone.button("OK").click();
  await phone.restart();
  await expect(phone.text(/^Cairo$/)).toBeVisible();
  await expect(phone.text("Some data was damaged")).toBeHidden();
  await phone.setClock("2027-01-07T12:10");
  await phone.openApp("instagram");
  await expect(phone.shield).toBeVisible();
});

test("Retry after a failed change of language changes the direction too", async ({ phone }) => {
  await phone.start({ language: "ar" });
  await phone.tab(phone.t("tabs.Settings")).click();
  await phone.row(phone.t("settings.language")).click();
  await phone.choose("Storage", "writesFail");
  await phone.radio(phone.t("settings.en")).click();
  await phone.button(phone.t("settings.reload")).click();
  await expect(phone.text(phone.t("recovery.unsaved"))).toBeVisible();
  await phone.choose("Storage", "works");
  await phone.button(phone.t("common.retry")).click();
  await expect(phone.page.locator("html")).toHaveAttribute("dir", "ltr");
  await expect(phone.tab("Settings")).toBeVisible();
});

test("a screen that throws gives way to one from which a block can be ended", async ({ phone }) => {
  await startBlocked(phone);
  await phone.tab("Rules").click();
  await phone.page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error("Broken on purpose");
    };
  });
  await phone.button("Add rule").click();
  await phone.dialog.getByRole("button").first().click();
  await expect(phone.heading("Something went wrong")).toBeVisible();
  expect(phone.faults.splice(0).join()).toContain("Broken on purpose");
  await endBlocks(phone);
  await phone.openApp("mawqut");
  await phone.button("Try again").click();
  await expect(phone.row("All five prayers")).toContainText("Upcoming");
});
