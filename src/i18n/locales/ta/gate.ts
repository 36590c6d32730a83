import type { gate as english } from '../en/gate';
import type { Translation } from '../translation';

export const gate: Translation<typeof english> = {
  gate: {
    title: 'பெரியவருக்கு ஒரு கேள்வி',
    answer: 'விடை',
    check: 'சரிபார்',
    wrong_one: 'சரியில்லை. இன்னும் {{count}} வாய்ப்பு உண்டு.',
    wrong_other: 'சரியில்லை. இன்னும் {{count}} வாய்ப்புகள் உண்டு.',
    locked_one: 'பூட்டப்பட்டது. {{count}} செக்கனில் மீண்டும் முயலுங்கள்.',
    locked_other: 'பூட்டப்பட்டது. {{count}} செக்கன்களில் மீண்டும் முயலுங்கள்.',
  },
};
