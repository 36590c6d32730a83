import type { family as english } from '../en/family';
import type { Translation } from '../translation';

export const family: Translation<typeof english> = {
  family: {
    welcomeTitle: 'ගන්න ලකුණුවලට තෑගි දෙමු',
    welcomeBody: 'ලියාපදිංචි වෙන්න ඕනෑ නැහැ. හැම දේම තියෙන්නේ මේ ෆෝන් එකේමයි.',
    step1: 'දරුවා එක් කරලා, ඉලක්කයක් සහ තෑග්ගක් එකට තීරණය කරන්න.',
    step2: 'උත්තර පත්‍ර ලැබෙන විට ලකුණු දමන්න. ඒවා පොයින්ට් බවට හැරෙනවා.',
    step3: 'පොයින්ට්වලින් තීරුව පිරෙනවා. ඉලක්කයට ආවම තෑගි ලැබෙනවා.',
    addChild: 'දරුවෙක් එක් කරන්න',
    children: 'දරුවෝ',
    openView: '{{name}} ගේ පිටුව බලන්න',
    history: '{{name}} ගේ පෙර ප්‍රතිඵල',
    edit: '{{name}} ගේ විස්තර වෙනස් කරන්න',
    active_one: 'සක්‍රිය අභියෝග {{count}}යි',
    active_other: 'සක්‍රිය අභියෝග {{count}}යි',
    avatarHint: 'දරුවාගේම පිටුව බලන්න එයාගේ රූපය ඔබන්න.',
    closest: 'තෑග්ගකට ළඟම',
    needs_one: '{{name}} හට තව පොයින්ට් {{count}}ක් ඕනෑ',
    needs_other: '{{name}} හට තව පොයින්ට් {{count}}ක් ඕනෑ',
    reached: '{{name}} ඉලක්කය ජයගත්තා',
    nextTitle: 'ජයගන්න ඉලක්කයක් හදමු',
    nextBody: 'විෂයයන්, පොයින්ට් ඉලක්කයක් සහ තෑග්ගක් තෝරන්න.',
  },
  child: {
    editTitle: 'දරුවාගේ විස්තර',
    name: 'නම',
    avatar: 'රූපය',
    avatarNumber: 'රූපය {{number}}',
  },
  childView: {
    exit: 'පිටවෙන්න',
    xp: '{{xp}} XP',
    toNext: '{{level}} වන මට්ටමට තව {{xp}} XP',
    didIt: 'ඔයා දිනුවා!',
    celebrate: 'ඔයා ඉලක්කය ජයගත්තා: {{titles}}',
    noChallenge: 'දැනට අභියෝගයක් නැහැ. වැඩිහිටියෙක්ගෙන් අලුත් එකක් ඉල්ලන්න!',
    rewards: 'මගේ තෑගි',
    noRewards: 'ඔයාගේ තෑගි මෙතැන පෙනේවි.',
  },
};
