import { bilingual } from "../bilingual";

export const about = bilingual(
  {
    title: "About",
    name: "“Mawqut” means “at its appointed time”, as the Quran describes prayer (An-Nisa {{ayah}}).",
    version: "Version {{version}}",
    privacyText:
      "Mawqut has no account, server, advertising or analytics. Everything you enter, your location included, stays on your iPhone and in its own backups. Mawqut cannot see which apps you block. Only purchases use the network, and they go through Apple.",
    credits: "Credits",
    quran: "Quran text: Tanzil Project",
    quranText:
      "The Uthmani text, unchanged, under Creative Commons Attribution. Pages follow the Madinah mushaf of {{year}} AH.",
    qul: "Quranic Universal Library, by Tarteel",
    qulText: "The source of our copy of that text and of the surah names.",
    itani: "Translation by Talal Itani, ClearQuran.com",
    itaniText: "Under Creative Commons Attribution-NoDerivatives, with the translator’s own later corrections.",
    meanings: "Pickthall’s translation and Tafsir al-Jalalayn",
    meaningsText: "In the public domain. Our copies of all three came through the Tanzil Project.",
    lines: "The printed lines: quran-madina-html",
    linesText: "It tells us where each line of the Madinah mushaf ends.",
    adhkar: "Adhkar: Hisn al-Muslim",
    adhkarText:
      "Each names its source. The English translation and the transliteration were made by an AI model, and no scholar has reviewed the collection.",
    cities: "Cities: GeoNames",
    citiesText:
      "Under Creative Commons Attribution. The Arabic names of towns, and the names of states, are model-labelled. Country names and the Umm al-Qura table are from Unicode.",
    fonts: "Fonts: Amiri and IBM Plex Sans Arabic",
    fontsText: "Under the SIL Open Font License.",
    design: "Design: after Learn Quran",
    designText: "An open-source app by Quran Summer of Code.",
    notice: "Tanzil’s copyright notice",
  },
  {
    title: "عن التطبيق",
    name: "«موقوت» أي له وقت محدد، وبه وصف القرآن الصلاة (النساء {{ayah}}).",
    version: "الإصدار {{version}}",
    privacyText:
      "ليس في موقوت حساب ولا خادم ولا إعلانات ولا تتبّع. كل ما تدخله، ومنه موقعك، يبقى على هاتفك وفي نسخه الاحتياطية. ولا يرى موقوت التطبيقات التي تحجبها. ولا تُستخدم الشبكة إلا للشراء، وذلك عبر أبل.",
    credits: "المصادر",
    quran: "نص القرآن: مشروع تنزيل",
    quranText:
      "النص العثماني دون أي تغيير، برخصة المشاع الإبداعي (نَسب المُصنَّف). والصفحات على طبعة مصحف المدينة لعام {{year}} هـ.",
    qul: "المكتبة القرآنية الشاملة من ترتيل",
    qulText: "منها أخذنا نسختنا من النص وأسماء السور.",
    itani: "الترجمة الإنجليزية: طلال عيتاني",
    meanings: "تفسير الجلالين وترجمة بكثال",
    meaningsText: "من الملك العام. وقد وصلتنا النسخ الثلاث عن طريق مشروع تنزيل.",
    lines: "أسطر مصحف المدينة",
    linesText: "أخذنا مواضع نهايات الأسطر من مشروع مفتوح المصدر.",
    adhkar: "الأذكار: حصن المسلم",
    adhkarText:
      "مع كل ذكر تخريجه. الترجمة الإنجليزية وكتابة النطق بالحروف اللاتينية من إعداد نموذج ذكاء اصطناعي، ولم يراجع المجموعةَ أحد من أهل العلم.",
    cities: "المدن: جيونيمز",
    citiesText:
      "برخصة المشاع الإبداعي (نَسب المُصنَّف). أسماء المدن بالعربية وأسماء الأقاليم من وضع نموذج ذكاء اصطناعي، وأسماء البلدان وجدول أم القرى من يونيكود.",
    fonts: "الخطوط: أميري وآي بي إم بلكس",
    fontsText: "برخصة الخطوط المفتوحة.",
    design: "التصميم: مستوحى من «تعلّم القرآن»",
    designText: "وهو تطبيق مفتوح المصدر.",
    notice: "إشعار حقوق تنزيل (بالإنجليزية)",
    itaniText: "برخصة المشاع الإبداعي (نَسب المُصنَّف، منع الاشتقاق)، مع تصحيحات المترجم اللاحقة.",
  },
);

/*
The About screen.
*/
