import type { boards as english } from '../en/boards';
import type { Translation } from '../translation';

export const boards: Translation<typeof english> = {
  challenges: {
    active: 'සක්‍රිය',
    past: 'පසුගිය',
    new: 'අලුත් අභියෝගයක්',
    noChildTitle: 'මුලින්ම දරුවෙක් එක් කරන්න',
    noChildBody: 'හැම අභියෝගයක්ම හදන්නේ දරුවෙක් වෙනුවෙන්.',
    noActiveTitle: 'සක්‍රිය අභියෝග නැහැ',
    noActiveBody:
      'ලකුණු දමන්නේ අභියෝගයකටයි. වාර පරීක්ෂණයකට, විභාගයකට, කියවීමට හෝ ගෙදර දොරේ වැඩවලට එකක් අරඹන්න.',
    noPastTitle: 'තවම කිසිවක් අවසන් කර නැහැ',
    noPastBody: 'ඔබ අභියෝගයක් අවසන් කළාම එය මෙතැනට එනවා.',
  },
  history: {
    chart: 'පරණම එකේ සිට අලුත්ම එක දක්වා ප්‍රතිඵල: මුල්ම {{first}}%, අලුත්ම {{last}}%, හොඳම {{best}}%',
    noMarks: 'ලකුණු නැහැ',
  },
  boards: {
    personal: 'තමන්ගේ හොඳම',
    personalShort: 'තමන්ගේ',
    family: 'පවුලේ දස්කම්',
    familyShort: 'පවුල',
    subjects: 'විෂය දස්කම්',
    subjectsShort: 'විෂයයන්',
    all: 'සියල්ල',
    topScorer: 'ඉහළම ප්‍රතිඵලය',
    mostImproved: 'වැඩිම දියුණුව',
    rank: '{{rank}} වන ස්ථානය',
    ongoing: 'තවම කෙරෙනවා',
    up: '“{{title}}” සඳහා ගත් {{average}}% සිට ඉහළට',
    down: '“{{title}}” සඳහා ගත් {{average}}% සිට පහළට',
    same: '“{{title}}” ප්‍රතිඵලයට සමානයි',
    notEnoughHistory: 'පෙර ප්‍රතිඵල මදි',
    noMarks: 'තවම ලකුණු නැහැ',
    noActiveMarks: 'සක්‍රිය අභියෝගයක ලකුණු නැහැ',
    averageNote:
      'ප්‍රතිඵලය කියන්නේ ගන්න පුළුවන් මුළු පොයින්ට්වලින් ගත් ප්‍රතිශතයයි. ඒ නිසා ලේසි ඉලක්කයකින් වාසියක් නැහැ. ලකුණු නැති විෂයයක් 0 ලෙස ගැනෙනවා.',
    oneChild: 'දරුවන්ගේ දස්කම් එකට බලන්න තව දරුවෙක් එක් කරන්න.',
    emptyTitle: 'තවම ප්‍රතිඵල නැහැ',
    emptyBody: 'අභියෝගයකට ලකුණු දැම්මාම දස්කම් මෙතැන පෙනේවි.',
    familyOffer: 'දරුවන්ගේ දස්කම් එකට බලන්න: දැන් ඉදිරියෙන්ම ඉන්නේ කවුද, වැඩියෙන්ම දියුණු වුණේ කවුද කියලා.',
    subjectsOffer: 'ගණිතය, විද්‍යාව ඇතුළු හැම විෂයයකටම එක් එක් දරුවා ගත් හොඳම ප්‍රතිශතය බලන්න.',
    seePremium: 'Premium බලන්න',
  },
};
