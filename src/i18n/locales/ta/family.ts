import type { family as english } from '../en/family';
import type { Translation } from '../translation';

export const family: Translation<typeof english> = {
  family: {
    welcomeTitle: 'புள்ளிகளைப் பரிசாக மாற்றுங்கள்',
    welcomeBody: 'கணக்குத் தேவையில்லை. எல்லாம் இந்தக் கைபேசியிலேயே இருக்கும்.',
    step1: 'பிள்ளையைச் சேருங்கள். இலக்கையும் பரிசையும் சேர்ந்து தீர்மானியுங்கள்.',
    step2: 'விடைத்தாள்கள் கிடைத்ததும் புள்ளிகளைப் பதியுங்கள். அவை பொயின்ட் ஆக மாறும்.',
    step3: 'பொயின்ட் சேரச் சேரப் பட்டை நிரம்பும். இலக்கை அடைந்ததும் பரிசுகள் திறக்கும்.',
    addChild: 'பிள்ளையைச் சேர்',
    children: 'பிள்ளைகள்',
    openView: '{{name}}: பக்கத்தைத் திற',
    history: '{{name}}: வரலாறு',
    edit: '{{name}}: திருத்து',
    active_one: '{{count}} நடப்புச் சவால்',
    active_other: '{{count}} நடப்புச் சவால்கள்',
    avatarHint: 'பிள்ளையின் படத்தைத் தொட்டால் அவரது பக்கம் திறக்கும்.',
    closest: 'பரிசுக்கு மிக அருகில்',
    needs_one: '{{name}} இன்னும் {{count}} பொயின்ட் பெற வேண்டும்',
    needs_other: '{{name}} இன்னும் {{count}} பொயின்ட் பெற வேண்டும்',
    reached: '{{name}} இலக்கை அடைந்து விட்டார்',
    nextTitle: 'ஓர் இலக்கை வையுங்கள்',
    nextBody: 'பாடங்கள், இலக்குப் பொயின்ட், பரிசு ஆகியவற்றைத் தெரிவு செய்யுங்கள்.',
  },
  child: {
    editTitle: 'பிள்ளை விபரம்',
    name: 'பெயர்',
    avatar: 'படம்',
    avatarNumber: 'படம் {{number}}',
  },
  childView: {
    exit: 'வெளியேறு',
    xp: '{{xp}} XP',
    toNext: 'நிலை {{level}} க்கு இன்னும் {{xp}} XP',
    didIt: 'சாதித்து விட்டீர்கள்!',
    celebrate: 'உங்கள் இலக்கை அடைந்து விட்டீர்கள்: {{titles}}',
    noChallenge: 'இப்போது சவால் இல்லை. பெரியவர்களிடம் புதிதாக ஒன்று கேளுங்கள்!',
    rewards: 'என் பரிசுகள்',
    noRewards: 'உங்கள் பரிசுகள் இங்கே தெரியும்.',
  },
};
