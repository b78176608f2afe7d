import { sampleRule } from "../../dev/sample/sampleData";

// Each step names its target by the key of its string, so that a tour runs in either language.
const by = (finder) => (key, values) => (phone) => phone[finder](phone.t(key, values)).first().click();
export const [button, tab, radio, toggle, row] = ["button", "tab", "radio", "toggle", "row"].map(by);
export const type = (key, text) => (phone) => phone.field(phone.t(key)).fill(text);
export const control = (label, value) => (phone) => phone.choose(label, value);
export const clock = (time) => (phone) => phone.setClock(`2027-01-07T${time}`);
export const allow = (phone) => phone.answerSheet();
export const restart = (phone) => phone.restart();
export const [back, cancel, close] = ["common.back", "common.cancel", "common.close"].map((key) => button(key));

export const fourRules = ["prayer", "quran", "eveningAdhkar", "morningAdhkar"].map((type, index) =>
  sampleRule(type, { type, enabled: index < 3 }),
);
