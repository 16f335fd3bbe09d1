// Words in English, German, Spanish, French and Korean, as foldText gives them.

const createLookup = phrasesByValue =>
  new Map(
    Object.entries(phrasesByValue).flatMap(([value, phrases]) =>
      phrases.split(/,\s+/).map(phrase => [phrase, value]),
    ),
  );

/** Keyed by a whole header without its units and FILLER_WORDS. */
export const COLUMN_ROLES = createLookup({
  name: `name, first name, firstname, full name, child, child name, kid, who,
    child first name, person, family member, vorname, kind, name kindes, wer,
    nombre, nino, nina, hijo, hija, persona, nom, prenom, enfant, personne,
    nom enfant, 이름, 성명, 아이, 자녀`,
  date: `date, day, when, date time, datetime, timestamp, measured, date measured,
    measurement date, datum, tag, messdatum, fecha, dia, jour, 날짜, 일자, 일시,
    측정일`,
  time: 'time, time day, uhrzeit, zeit, hora, heure, 시간, 시각',
  height: `height, ht, length, stature, body height, grosse, groesse, korpergrosse,
    lange, altura, estatura, talla, taille, hauteur, 키, 신장`,
  birthDate: `birth date, date birth, birthdate, birthday, born, dob, geburtsdatum,
    geburtstag, geboren, fecha nacimiento, nacimiento, date naissance, naissance,
    생년월일, 생일`,
  sex: 'sex, gender, geschlecht, sexo, sexe, 성별',
  source: 'source',
  isChild: 'is child',
  color: 'color',
  utcOffset: 'utc offset minutes',
  rawDistance: 'raw distance',
  deviceId: 'device id',
  editedAt: 'edited',
  profileId: 'profile id',
  measurementId: 'measurement id',
});

export const FILLER_WORDS = [
  'of',
  'at',
  'on',
  's',
  'des',
  'de',
  'del',
  'en',
  'l',
];

/** A header with one of these words holds neither heights nor names. */
export const UNRELATED_WORDS = createLookup({
  unrelated: `id, no, nr, #, index, row, note, notes, comment, comments, remarks,
    tags, last, surname, age, years, months, weight, kg, lb, lbs, bmi, head, shoe,
    wt, clothes, clothing, percentile, %, growth, change, diff, difference, total, average, notiz,
    notizen, bemerkung, kommentar, nachname, alter, gewicht, kopfumfang,
    schuhgrosse, perzentile, nota, notas, apellido, edad, peso, percentil,
    remarque, remarques, commentaire, poids, pointure, 번호, 메모, 비고, 나이,
    몸무게, 체중`,
});

export const UNIT_WORDS = createLookup({
  cm: `cm, cms, centimeter, centimeters, centimetre, centimetres, zentimeter,
    centimetros, 센티, 센티미터`,
  m: 'm, meter, meters, metre, metres, metros, 미터',
  mm: 'mm',
  in: 'in, ins, inch, inches, ", zoll, pulgadas, pouces, 인치',
  ft: "ft, foot, feet, ', fuss, pies, pieds, 피트",
});

// "m" is left out: it is male in English and female (mujer) in Spanish.
export const SEX_WORDS = createLookup({
  female:
    'female, f, girl, w, weiblich, femenino, mujer, feminin, fille, 여, 여자',
  male: 'male, boy, mannlich, masculino, hombre, masculin, garcon, 남, 남자',
});

export const BOOLEAN_WORDS = createLookup({
  true: 'true, 1, yes, wahr, verdadero, vrai',
  false: 'false, 0, no, falsch, falso, faux',
});

export const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|maer|mrz)/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[ck]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
