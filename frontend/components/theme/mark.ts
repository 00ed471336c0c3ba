export const MARK_SIZE = 48;

/** The app's mark, a raised boxing glove: the fist, the thumb and the cuff. */
export const MARK_PATH = [
  'M27 4C35.5 4 40 9 40 17C40 24 38 29 35 33H17.5L16.5 31.8C20 30 21.5 27 21.5 23.5C21.5 19 18.5 15.5 14 15C14.3 8 19 4 27 4Z',
  'M13 17.3C16.8 17.3 19.2 20 19.2 23.5C19.2 26.5 17.8 28.8 14.9 30C11 27.5 8 25.5 8 22C8 19.3 10 17.3 13 17.3Z',
  'M17.5 35.3H35V42A2 2 0 0 1 33 44H19.5A2 2 0 0 1 17.5 42Z',
].join('');
