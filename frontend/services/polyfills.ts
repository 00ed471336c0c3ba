// Hermes has no Intl.PluralRules, which "1 бой, 2 боя, 5 боёв" needs.
import 'intl-pluralrules';
