import { bilingual } from "../bilingual";

export const mosque = bilingual(
  {
    title: "Match my mosque",
    hint: "Type when each prayer begins today on your mosque’s timetable: the adhan, not the iqama. Digits alone will do.",
    optional: "{{name}} (optional)",
    ours: "Currently {{time}}",
    unreadable: "Enter a time, such as {{example}}.",
    outOfOrder: "{{name}} must come after {{previous}}. Check both times.",
    late: "This looks like the iqama. Enter the time at which {{name}} begins.",
    lateSunrise: "This is later than the sun rises here today.",
    early: "This is early for {{name}} here. Check the timetable’s date and town.",
    anyway: "These are the right times",
    found: "These settings give your mosque’s times",
    later: "{{minutes}} min later",
    earlier: "{{minutes}} min earlier",
    oneDay: "One day cannot show every season. Compare again in a few weeks, and before Ramadan.",
    use: "Use these times",
    detail: "Type today’s times from its timetable",
    find: "Find the match",
    applied: "Prayer times now match your mosque",
  },
  {
    title: "مطابقة المسجد",
    hint: "اكتب وقت دخول كل صلاة اليوم كما في تقويم مسجدك: وقت الأذان لا الإقامة. تكفي الأرقام وحدها.",
    optional: "{{name}} (اختياري)",
    ours: "حاليًا {{time}}",
    unreadable: "أدخل وقتًا مثل {{example}}.",
    outOfOrder: "يجب أن يكون {{name}} بعد {{previous}}. راجع الوقتين.",
    late: "يبدو أن هذا وقت الإقامة. أدخل وقت أذان {{name}}.",
    lateSunrise: "هذا الوقت متأخر عن شروق الشمس هنا اليوم.",
    early: "هذا أبكر من وقت {{name}} هنا. راجع تاريخ التقويم ومدينته.",
    anyway: "هذه هي الأوقات الصحيحة",
    found: "هذه الإعدادات توافق مواقيت مسجدك",
    later: "تأخير {{minutes}} د",
    earlier: "تقديم {{minutes}} د",
    oneDay: "يوم واحد لا يكشف فروق الفصول، فأعد المقارنة بعد أسابيع وقبل رمضان.",
    use: "اعتمد هذه المواقيت",
    detail: "اكتب مواقيت اليوم من تقويم مسجدك",
    find: "طابِق المواقيت",
    applied: "صارت المواقيت مطابقة لمواقيت مسجدك",
  },
);

/*
Matching a mosque's timetable.
*/
