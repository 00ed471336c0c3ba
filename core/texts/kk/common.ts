import type { KazakhTexts } from '../shape';

export const common: KazakhTexts['common'] = {
  appName: 'Ринг',
  tagline: 'Қазақстанның әуесқой боксы',
  tabs: { Tournaments: 'Турнирлер', Search: 'Іздеу', Following: 'Жазылым', Settings: 'Баптаулар' },
  back: 'Артқа',
  cancel: 'Бас тарту',
  clear: 'Тазарту',
  close: 'Жабу',
  delete: 'Жою',
  loading: 'Жүктелуде',
  retry: 'Қайталау',
  save: 'Сақтау',
  undo: 'Қайтару',
  ownLanguage: { name: 'Қазақша', short: 'Қаз' },
  offline: 'Сіз желіде емессіз',
  offlineBanner: 'Сіз желіде емессіз. Сақталған деректер көрсетілген',
  start: {
    findBoxer: 'Боксшыны табу',
    empty: 'Әзірге турнир жоқ',
    emptyHint: {
      upcoming: 'Ұйымдастырушы жариялаған бойда турнир осында шығады.',
      ongoing: 'Қазір ештеңе өтіп жатқан жоқ. Алдағы турнирлерді қараңыз.',
      finished: 'Өткен турнирлердің торлары мен жүлдегерлері осында сақталады.',
    },
    segments: { upcoming: 'Алдағы', ongoing: 'Өтуде', finished: 'Аяқталған' },
    rings_one: '{{count}} ринг',
    rings_other: '{{count}} ринг',
    more: 'Тағы көрсету',
  },
};
