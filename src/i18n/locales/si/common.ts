import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  common: {
    appName: 'Study Rewards',
    save: 'සුරකින්න',
    cancel: 'එපා',
    back: 'ආපසු',
    close: 'වසන්න',
    delete: 'මකන්න',
    undo: 'ආපසු ගන්න',
    checkField: 'තවම සුරැකුණේ නැහැ. “{{field}}” බලන්න.',
    tryAgain: 'නැවත උත්සාහ කරන්න',
    loading: 'මොහොතක් ඉන්න',
    level: 'මට්ටම {{level}}',
    points_one: 'පොයින්ට් {{count}}',
    points_other: 'පොයින්ට් {{count}}',
    percent: '{{value}}%',
    progress: 'ප්‍රගතිය',
    locked: 'අගුළු දමා',
    unlocked: 'දිනාගත්තා',
    ad: 'දැන්වීම් ඉඩ',
    date: '{{year}} {{month}} {{day}}',
    months: 'ජනවාරි,පෙබරවාරි,මාර්තු,අප්‍රේල්,මැයි,ජූනි,ජූලි,අගෝස්තු,සැප්තැම්බර්,ඔක්තෝබර්,නොවැම්බර්,දෙසැම්බර්',
  },
  tabs: {
    Family: 'පවුල',
    Challenges: 'අභියෝග',
    Leaderboards: 'දස්කම්',
    Settings: 'සැකසුම්',
  },
  category: {
    term_test: 'වාර පරීක්ෂණය',
    scholarship: 'ශිෂ්‍යත්ව විභාගය',
    ol: 'සාමාන්‍ය පෙළ',
    al: 'උසස් පෙළ',
    reading: 'කියවීම',
    chores: 'ගෙදර දොරේ වැඩ',
    other: 'වෙනත්',
  },
  status: {
    draft: 'කෙටුම්පත',
    active: 'සක්‍රිය',
    goal_reached: 'ඉලක්කය ජයගත්තා',
    finished: 'අවසන්',
  },
  crash: {
    title: 'මොකක් හරි වැරදුණා',
    body: 'ඔබ සුරැකි දේවල් තවමත් මේ ෆෝන් එකේ තියෙනවා.',
  },
  leave: {
    title: 'වෙනස්කම් අත්හරින්නද?',
    body: 'ඔබ මෙහි කළ වෙනස්කම් තවම සුරැකිලා නැහැ.',
    discard: 'අත්හරින්න',
    keep: 'දිගටම කරන්න',
  },
};
