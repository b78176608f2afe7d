import { bilingual } from "../bilingual";

export const iqama = bilingual(
  {
    title: "My mosque",
    detail: "Iqama and Jumu’ah times",
    set: "Set my mosque’s times",
    text: "A prayer rule can start from the iqama, and end by itself after the congregation.",
    iqama: "Minutes from adhan to iqama",
    minutes: "Minutes to the iqama of {{prayer}}",
    adhan: "Adhan {{adhan}}",
    both: "Adhan {{adhan}} · iqama {{iqama}}",
    tooLate: "The iqama must fall within the time of {{prayer}}. Enter {{min}} to {{max}} minutes.",
    hasJumuah: "It begins at a set time",
    jumuahTime: "Khutba time",
    notJumuah: "Choose a time from about Dhuhr ({{dhuhr}}) until before Asr ({{asr}}).",
    khutbaAt: "Khutba {{time}}",
    iqamaAt: "Iqama {{time}}",
  },
  {
    title: "مسجدي",
    detail: "مواعيد الإقامة والجمعة",
    text: "يمكن أن تبدأ قاعدة الصلاة من الإقامة، وأن تنتهي وحدها بعد الجماعة.",
    iqama: "الدقائق بين الأذان والإقامة",
    minutes: "الدقائق حتى إقامة {{prayer}}",
    adhan: "الأذان {{adhan}}",
    both: "الأذان {{adhan}}، والإقامة {{iqama}}",
    tooLate: "يجب أن تقع الإقامة في وقت {{prayer}}. أدخل عدد الدقائق من {{min}} إلى {{max}}.",
    hasJumuah: "تبدأ في وقت محدد",
    jumuahTime: "وقت الخطبة",
    notJumuah: "اختر وقتًا من قُرب الظهر ({{dhuhr}}) إلى ما قبل العصر ({{asr}}).",
    set: "حدّد مواعيد مسجدك",
    khutbaAt: "الخطبة {{time}}",
    iqamaAt: "الإقامة {{time}}",
  },
);

/*
The user's mosque.
*/
