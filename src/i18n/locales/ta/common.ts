import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  common: {
    appName: 'Study Rewards',
    save: 'சேமி',
    cancel: 'ரத்து',
    back: 'பின்செல்',
    close: 'மூடு',
    delete: 'அழி',
    undo: 'மீளப்பெறு',
    checkField: 'சேமிக்கவில்லை. “{{field}}” பாருங்கள்.',
    tryAgain: 'மீண்டும் முயல்க',
    loading: 'சற்றுப் பொறுங்கள்',
    level: 'நிலை {{level}}',
    points_one: '{{count}} பொயின்ட்',
    points_other: '{{count}} பொயின்ட்',
    percent: '{{value}}%',
    progress: 'முன்னேற்றம்',
    locked: 'பூட்டில்',
    unlocked: 'திறந்தது',
    ad: 'விளம்பர இடம்',
    date: '{{day}} {{month}} {{year}}',
    months: 'ஜன,பெப்,மார்ச்,ஏப்,மே,ஜூன்,ஜூலை,ஓக,செப்,ஒக்,நவ,டிச',
  },
  tabs: {
    Family: 'குடும்பம்',
    Challenges: 'சவால்',
    Leaderboards: 'தரவரிசை',
    Settings: 'அமைப்பு',
  },
  category: {
    term_test: 'தவணைப் பரீட்சை',
    scholarship: 'புலமைப்பரிசில்',
    ol: 'சாதாரண தரம்',
    al: 'உயர் தரம்',
    reading: 'வாசிப்பு',
    chores: 'வீட்டு உதவி',
    other: 'வேறு',
  },
  status: {
    draft: 'வரைவு',
    active: 'நடப்பில்',
    goal_reached: 'வெற்றி',
    finished: 'முடிந்தது',
  },
  crash: {
    title: 'ஏதோ பிழை நடந்தது',
    body: 'நீங்கள் சேமித்தவை இந்தக் கைபேசியில் பத்திரமாக உள்ளன.',
  },
  leave: {
    title: 'மாற்றங்களைக் கைவிடவா?',
    body: 'இங்கு செய்த மாற்றங்களை இன்னும் சேமிக்கவில்லை.',
    discard: 'கைவிடு',
    keep: 'தொடர்ந்து திருத்து',
  },
};
