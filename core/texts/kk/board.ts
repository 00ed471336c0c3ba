import type { KazakhTexts } from '../shape';

export const board: KazakhTexts['board'] = {
  title: 'Табло',
  ofRing: 'Табло: {{ring}}-ринг',
  inRing: 'Рингте',
  preparing: 'Дайындалуда',
  next: 'Келесі жұп',
  previous: 'Алдыңғы жеңімпаз',
  ringFree: 'Ринг бос',
  nobodyNext: 'Әзірге басқа жұп жоқ',
  noWinnerYet: 'Жекпе-жек әлі болған жоқ',
  noSuchRing: 'Мұндай ринг жоқ',
  mute: 'Дауысты өшіру',
  unmute: 'Дауысты қосу',
  noKazakhVoice: 'Бұл құрылғыда қазақша дауыс жоқ, сондықтан хабарландыру орысша оқылады.',
  announcement: '{{ring}}-ринг. Қызыл бұрышта — {{red}}. Көк бұрышта — {{blue}}.',
};
