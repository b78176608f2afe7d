import { bilingual } from "../bilingual";

export const completion = bilingual(
  {
    due: "It is time for {{prayer}}",
    soon: "{{prayer}} is near",
    began: "Began at {{start}} · ends {{end}}",
    begins: "Begins at {{start}}, in {{duration}}",
    ayahSource: "Al-Baqara {{ayah}}",
    prayed: "I prayed",
    blocks: "Blocks running now",
    cannot: "I can’t right now",
    skipTitle: "Skip this block?",
    skipText: "Your apps will open, and this one block is recorded as skipped. The rule stays on.",
    skip: "Skip and unblock",
    wait: "Take a breath… {{seconds}}",
    lifting: "Opening your apps…",
    accepted: "May Allah accept it",
    nothing: "Nothing is blocked now",
    released: "Your apps are open again",
    switchBack: "Swipe along the bottom edge, or use the app switcher, to go back to the app you wanted.",
    backTo: "Back to {{app}}",
    cannotOpen: "{{app}} could not be opened",
    skipOneText: "This block is recorded as skipped, and its rule stays on. Another block is running too.",
    skipAll: "Skip every running block",
  },
  {
    due: "حان وقت صلاة {{prayer}}",
    soon: "اقتربت صلاة {{prayer}}",
    began: "دخل وقتها {{start}}، وينتهي {{end}}",
    begins: "يدخل وقتها {{start}}، بعد {{duration}}",
    ayahSource: "البقرة {{ayah}}",
    prayed: "صلّيت",
    blocks: "الحجب الجاري الآن",
    cannot: "لا أستطيع الآن",
    skipTitle: "تخطّي هذا الحجب؟",
    skipText: "ستُفتح تطبيقاتك، ويُسجَّل أنك تخطّيت هذا الحجب وحده، وتبقى القاعدة مفعَّلة.",
    skip: "تخطَّ وافتح التطبيقات",
    wait: "تمهّل قليلًا… {{seconds}}",
    lifting: "جارٍ فتح تطبيقاتك…",
    accepted: "تقبّل الله منك",
    nothing: "لا شيء محجوب الآن",
    released: "فُتحت تطبيقاتك",
    switchBack: "اسحب على الحافة السفلية أو استخدم مبدّل التطبيقات للعودة إلى التطبيق الذي أردته.",
    backTo: "عُد إلى {{app}}",
    cannotOpen: "تعذّر فتح {{app}}",
    skipOneText: "يُسجَّل أنك تخطّيت هذا الحجب وتبقى قاعدته مفعَّلة، لكنّ حجبًا آخر ما زال جاريًا.",
    skipAll: "تخطَّ كل حجب جارٍ",
  },
);

/*
Completing or skipping a block.
*/
