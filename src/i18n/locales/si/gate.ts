import type { gate as english } from '../en/gate';
import type { Translation } from '../translation';

export const gate: Translation<typeof english> = {
  gate: {
    title: 'වැඩිහිටියෙකුට ප්‍රශ්නයක්',
    answer: 'උත්තරය',
    check: 'හරිද බලන්න',
    wrong_one: 'හරි ගියේ නැහැ. තව අවස්ථා {{count}}යි.',
    wrong_other: 'හරි ගියේ නැහැ. තව අවස්ථා {{count}}යි.',
    locked_one: 'අගුළු වැටුණා. තත්පර {{count}}කින් නැවත උත්සාහ කරන්න.',
    locked_other: 'අගුළු වැටුණා. තත්පර {{count}}කින් නැවත උත්සාහ කරන්න.',
  },
};
