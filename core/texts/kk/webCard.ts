import type { KazakhTexts } from '../shape';

export const webCard: KazakhTexts['webCard'] = {
  code: 'kk',
  language: 'Қазақша',
  lastResult: 'Соңғы нәтиже',
  follow: 'Жазылып, хабарлама алу',
  snapshot: 'Зал уақытымен {{time}} кезіндегі деректер. Жаңасын көру үшін бетті жаңартыңыз.',
  earlier: 'Бұдан бұрынғы турнирлер: {{number}}',
  missing: 'Боксшы табылмады',
  missingHint: 'Сілтемені тексеріңіз. Карточка ұйымдастырушы турнирге өтінімді қабылдағанда шығады.',
  search: 'Тегі бойынша іздеу',
};
