// Writes hijriTable.json from Node's ICU: one number a year, whose bit m is set when month m + 1 has 30 days.
import { writeFileSync } from "node:fs";

const DAY = 86_400_000;
const [firstYear, lastYear, firstDay] = [1400, 1500, "1979-11-21"];
const dayOfMonth = new Intl.DateTimeFormat("en-u-ca-islamic-umalqura", { timeZone: "UTC", day: "numeric" });

let monthStart = Date.parse(firstDay);
const longMonths = [];
for (let year = firstYear; year <= lastYear; year++) {
  let bits = 0;
  for (let month = 0; month < 12; month++) {
    const isLong = dayOfMonth.format(monthStart + 29 * DAY) === "30";
    bits |= Number(isLong) << month;
    monthStart += (isLong ? 30 : 29) * DAY;
  }
  longMonths.push(bits);
}

writeFileSync(new URL("hijriTable.json", import.meta.url), `${JSON.stringify({ firstYear, firstDay, longMonths })}\n`);
